import Pipette from 'lucide-react-native/icons/pipette';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PALETTES, RADII, SIZES, SPACING, SWATCHES, useTheme} from '../../theme';
import {Touchable} from '../controls/touchable';
import {Swatch} from '../forms/swatch_picker';
import {Icon} from '../icon';
import {useSheets} from '../sheets/sheet_context';
import {CustomAccentSheet} from './custom_accent_sheet';

const CUSTOM_SWATCH_SIZE = 32;
// Green to rose. Red and ochre are too near the themes' own accent.
const ACCENT_SWATCHES = SWATCHES.slice(2, 7);

/** Chooses the `accent` setting: null for the theme's own, a swatch, or any colour. */
export function AccentPicker({value, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const sheets = useSheets();
  const isCustom = value !== null && !ACCENT_SWATCHES.includes(value);

  async function pickCustomAccent() {
    const accent = await sheets.open(CustomAccentSheet, {
      initialAccent: value ?? colors.accent,
    });
    if (accent) {
      onChange(accent);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.accent.title')}
      style={styles.group}>
      <Swatch
        color={PALETTES.light.accent}
        label={t('settings.accent.default')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {ACCENT_SWATCHES.map(color => (
        <Swatch
          key={color}
          color={color}
          isSelected={color === value}
          onPress={() => onChange(color)}
        />
      ))}
      <Touchable
        role="radio"
        aria-checked={isCustom}
        accessibilityLabel={t('settings.accent.custom')}
        onPress={pickCustomAccent}
        style={styles.target}>
        <View
          style={[
            styles.swatch,
            {backgroundColor: isCustom ? colors.accent : colors.fill},
          ]}>
          <Icon
            icon={Pipette}
            size={SIZES.iconMedium}
            color={isCustom ? 'onAccent' : 'text'}
          />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    marginTop: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: CUSTOM_SWATCH_SIZE,
    height: CUSTOM_SWATCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
