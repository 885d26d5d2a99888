import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {RADII, SIZES, SPACING, useTheme} from '../../theme';
import {AppText} from '../app_text';
import {Dot} from '../cells/dot';
import {Icon} from '../icon';
import {Touchable} from './touchable';

const TONES = {
  neutral: {background: 'fill', foreground: 'text'},
  muted: {background: 'fill', foreground: 'textSecondary'},
  accent: {background: 'accentBackground', foreground: 'accent'},
  success: {background: 'successBackground', foreground: 'success'},
  warning: {background: 'warningBackground', foreground: 'warning'},
  danger: {background: 'dangerBackground', foreground: 'danger'},
};

function Pill({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  dotColor,
  isSmall,
}) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  const iconProps = {size: SIZES.iconSmall, color: foreground};
  return (
    <View
      style={[
        styles.pill,
        isSmall && styles.smallPill,
        {backgroundColor: colors[background]},
      ]}>
      {dotColor && <Dot color={dotColor} />}
      {icon && <Icon icon={icon} {...iconProps} />}
      <AppText
        variant={isSmall ? 'smallMedium' : 'label'}
        color={foreground}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} {...iconProps} />}
    </View>
  );
}

/**
 * A pill with a `label`, and optionally `icon`, `trailingIcon`, `dotColor`,
 * `isSmall` and `tone` (a key of TONES). With `onPress` it is a button, and
 * with a boolean `isSelected` too, a checkbox.
 */
export function Chip({onPress, isSelected, accessibilityLabel, ...pillProps}) {
  const selectionProps = isSelected ? {tone: 'accent', icon: Check} : {};
  const pill = <Pill {...pillProps} {...selectionProps} />;
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel ?? pillProps.label}
      onPress={onPress}
      style={styles.target}>
      {pill}
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({children, style}) {
  return <View style={[styles.group, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 34,
    maxWidth: '100%',
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  smallPill: {minHeight: 23, paddingHorizontal: 9, gap: 5},
  label: {flexShrink: 1},
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
