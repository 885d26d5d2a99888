import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from './touchable';

const TRACK_INSET = 3;

/** Switches between a few `options`, each `{value, label}`. Segments are tabs. */
export function SegmentedControl({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
}) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  target: {flex: 1, minHeight: SIZES.touchTarget, padding: TRACK_INSET},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card - TRACK_INSET,
  },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
