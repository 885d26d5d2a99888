import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {View} from 'react-native';

import {i18n} from '../../../locales';
import {createThemedStyles, RADII, SIZES} from '../../../theme';
import {Touchable} from '../../controls/touchable';
import {Icon} from '../../icon';

const CHECKED_SIZE = 26;
const UNCHECKED_SIZE = 14;

/** The checkbox of one scene on one plotline, strung on the plotline's thread. */
export const GridCell = memo(function GridCell({
  sceneId,
  sceneTitle,
  plotline,
  left,
  width,
  isChecked,
  onToggle,
}) {
  const styles = useStyles();
  const fill = {backgroundColor: plotline.color};
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={i18n.t('plan.grid.cell', {
        scene: sceneTitle,
        plotline: plotline.name,
      })}
      feedback="fill"
      onPress={() => onToggle(sceneId, plotline.id)}
      style={[styles.cell, {left, width}]}>
      <View style={[styles.thread, fill]} />
      {isChecked ? (
        <View style={[styles.checked, fill]}>
          <Icon
            icon={Check}
            size={SIZES.iconSmall}
            color="onSwatch"
            strokeWidth={2.5}
          />
        </View>
      ) : (
        <View style={[styles.unchecked, {borderColor: plotline.color}]} />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thread: {position: 'absolute', top: 0, bottom: 0, width: 2, opacity: 0.3},
  checked: {
    width: CHECKED_SIZE,
    height: CHECKED_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unchecked: {
    width: UNCHECKED_SIZE,
    height: UNCHECKED_SIZE,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    backgroundColor: colors.surface,
  },
}));
