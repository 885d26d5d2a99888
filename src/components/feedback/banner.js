import {StyleSheet, View} from 'react-native';

import {RADII, SIZES, SPACING, useTheme} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';

/**
 * A tinted message that stays until its cause is gone. `tone` is 'danger',
 * 'warning', 'success' or 'accent'; `action` is `{label, onPress}`.
 */
export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  action,
  style,
}) {
  const {colors} = useTheme();
  const backgroundColor = colors[`${tone}Background`];
  return (
    <View style={[styles.banner, {backgroundColor}, style]}>
      {icon && <Icon icon={icon} size={SIZES.iconMedium} color={tone} />}
      <View
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="captionStrong" color={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={action.onPress}
          style={styles.action}>
          <AppText
            variant="captionStrong"
            color={tone}
            style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: {flex: 1, paddingVertical: 10, gap: 1},
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '32%',
    justifyContent: 'center',
  },
  actionLabel: {textAlign: 'center', textDecorationLine: 'underline'},
});
