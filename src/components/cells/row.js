import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';

const ICON_SIZE = 20;

/**
 * A list row: `icon` or `leading`, then `title`, `subtitle` and `children`,
 * then `value`, `trailing` and, with `hasChevron`, a chevron. With `onPress`
 * all of that is one button, named by its text unless `accessibilityLabel` is
 * given. `accessory` holds further controls, outside that button. `color` is
 * the colour role of title and icon. Other props go to Touchable.
 */
export function Row({
  title,
  titleVariant,
  titleLineCount = 2,
  subtitle,
  value,
  icon,
  color,
  iconColor = color ?? 'accent',
  leading,
  trailing,
  accessory,
  hasChevron = false,
  children,
  style,
  ...touchableProps
}) {
  const bodyStyle = [styles.body, accessory && styles.beforeAccessory, style];
  const content = (
    <>
      {icon && <Icon icon={icon} size={ICON_SIZE} color={iconColor} />}
      {leading}
      <View style={styles.texts}>
        <AppText
          variant={titleVariant ?? (subtitle ? 'bodyMedium' : 'body')}
          color={color}
          numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && (
        <Icon
          icon={ChevronRight}
          size={SIZES.iconMedium}
          color="textSecondary"
        />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable feedback="fill" style={bodyStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  body: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: SIZES.row,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  beforeAccessory: {paddingRight: 0},
  texts: {flex: 1, gap: 1},
  value: {maxWidth: '55%', textAlign: 'right'},
});
