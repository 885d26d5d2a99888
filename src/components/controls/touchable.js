import {Pressable} from 'react-native';

import {createThemedStyles, OPACITY} from '../../theme';

/**
 * The base of every control: a Pressable with a role and a pressed state.
 * `feedback` is 'opacity', or 'fill' for rows. The caller supplies the
 * 44-point size. Other props go to Pressable.
 */
export function Touchable({
  role = 'button',
  accessibilityLabel,
  feedback = 'opacity',
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && styles[feedback],
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  opacity: {opacity: OPACITY.pressed},
  fill: {backgroundColor: colors.fill},
  disabled: {opacity: OPACITY.disabled},
}));
