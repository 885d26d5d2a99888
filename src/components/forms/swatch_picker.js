import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RADII, SIZES, SWATCHES} from '../../theme';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';

const SWATCH_SIZE = 32;

/** One colour as a radio button. `label` defaults to the swatch's name. */
export function Swatch({color, label, isSelected, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label ?? t(`swatches.${SWATCHES.indexOf(color)}`)}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.swatch, {backgroundColor: color}]}>
        {isSelected && (
          <Icon
            icon={Check}
            size={SIZES.iconMedium}
            color="onSwatch"
            strokeWidth={2.5}
          />
        )}
      </View>
    </Touchable>
  );
}

/** Chooses one of SWATCHES. `value` is a hex colour. */
export function SwatchPicker({value, onChange, accessibilityLabel}) {
  const {t} = useTranslation();
  const middleIndex = SWATCHES.length / 2;
  // Two halves wrap into even lines where eight targets do not fit in one.
  const halves = [SWATCHES.slice(0, middleIndex), SWATCHES.slice(middleIndex)];
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel ?? t('common.color')}
      style={styles.group}>
      {halves.map(colors => (
        <View key={colors[0]} style={styles.half}>
          {colors.map(color => (
            <Swatch
              key={color}
              color={color}
              isSelected={color === value?.toUpperCase()}
              onPress={() => onChange(color)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap'},
  half: {flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around'},
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
