import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../../theme';
import {AppText} from '../../app_text';

const WIDTH = 220;
// The finger hides the day under it, so the preview floats above and names it.
const POINTER_CLEARANCE = 88;

/** Follows `pointer`, a shared `{x, y}` or null, within `containerWidth`. */
export function DragPreview({title, dateLabel, pointer, containerWidth}) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = pointer.value ?? {x: 0, y: 0};
    const left = Math.min(Math.max(x - WIDTH / 2, 0), containerWidth - WIDTH);
    return {
      opacity: pointer.value ? 1 : 0,
      transform: [{translateX: left}, {translateY: y - POINTER_CLEARANCE}],
    };
  }, [containerWidth, pointer]);
  return (
    <Animated.View aria-hidden style={[styles.frame, positionStyle]}>
      <View style={styles.preview}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="smallMedium" color="accent" numberOfLines={1}>
          {dateLabel}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  preview: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
