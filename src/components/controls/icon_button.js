import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES} from '../../theme';
import {Icon} from '../icon';
import {Touchable} from './touchable';

const HIGHLIGHT_SIZE = 36;

/**
 * A 44-point icon control. `label` is its accessible name and `color` a colour
 * role. A boolean `isActive` makes it a toggle.
 */
export function IconButton({
  icon,
  label,
  color,
  size,
  isActive,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-pressed={isActive}
      accessibilityState={{selected: isActive}}
      style={[styles.button, style]}
      {...props}>
      {isActive ? (
        <View style={styles.highlight}>
          <Icon icon={icon} size={size} color="accent" />
        </View>
      ) : (
        <Icon icon={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: {
    width: HIGHLIGHT_SIZE,
    height: HIGHLIGHT_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentBackground,
  },
}));
