import {ActivityIndicator, StyleSheet} from 'react-native';

import {RADII, SIZES, SPACING, useTheme} from '../../theme';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {Touchable} from './touchable';

const VARIANTS = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'fill', foreground: 'text'},
  destructive: {background: 'dangerBackground', foreground: 'danger'},
  plain: {background: 'transparent', foreground: 'accent'},
};

/**
 * A text button. `variant` is 'primary', 'secondary', 'destructive' or 'plain'
 * (a link). `isCompact` suits headers, rows and section labels. `isBusy` shows
 * a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  const isPlain = variant === 'plain';
  const compactTextVariant = isPlain ? 'bodyMedium' : 'bodyStrong';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isPlain && styles.plain,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && (
        <Icon icon={icon} size={SIZES.iconMedium} color={foreground} />
      )}
      <AppText
        variant={isCompact ? compactTextVariant : 'button'}
        color={foreground}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.row,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: {minHeight: SIZES.touchTarget},
  plain: {paddingHorizontal: SPACING.xs},
  label: {flexShrink: 1, textAlign: 'center'},
});
