import {colord} from 'colord';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createTheme, RADII, SPACING, useTheme} from '../../theme';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {FormField} from '../forms/form_field';
import {Swatch} from '../forms/swatch_picker';
import {Sheet} from '../sheets/sheet';

const HUE_ROWS = [
  [0, 25, 45, 80, 130, 165],
  [190, 210, 235, 270, 300, 335],
];
const PREVIEW_THEME_NAMES = ['light', 'sepia', 'dark'];

const getHueColor = hue => colord({h: hue, s: 70, l: 40}).toHex().toUpperCase();

// Accepts "#2A7", "22aa77" and the like. Returns "#22AA77", or null.
function parseColorCode(text) {
  const digits = text.trim().match(/^#?([\da-f]{3}|[\da-f]{6})$/i)?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}

function AccentPreview({themeName, accent}) {
  const {t} = useTranslation();
  const borderColor = useTheme().colors.border;
  const {colors} = createTheme(themeName, accent);
  return (
    <View style={[styles.preview, {backgroundColor: colors.page, borderColor}]}>
      <AppText variant="bodyStrong" style={{color: colors.accent}}>
        {t(`settings.themes.${themeName}`)}
      </AppText>
    </View>
  );
}

/** Asks for any colour, and shows it as each theme will. Closes with a hex colour. */
export function CustomAccentSheet({initialAccent, close}) {
  const {t} = useTranslation();
  const [text, setText] = useState(initialAccent.toUpperCase());
  const [hasError, setHasError] = useState(false);
  const accent = parseColorCode(text);

  function handleChangeText(newText) {
    setText(newText);
    setHasError(false);
  }

  function submit() {
    if (accent) {
      close(accent);
    } else {
      setHasError(true);
    }
  }

  return (
    <Sheet
      title={t('settings.accent.custom')}
      isDirty={text !== initialAccent.toUpperCase()}
      footer={<Button label={t('settings.accent.confirm')} onPress={submit} />}>
      <View role="radiogroup" aria-label={t('common.color')}>
        {HUE_ROWS.map(hues => (
          <View key={hues[0]} style={styles.hues}>
            {hues.map(hue => (
              <Swatch
                key={hue}
                color={getHueColor(hue)}
                label={t(`settings.accent.hues.${hue}`)}
                isSelected={getHueColor(hue) === accent}
                onPress={() => handleChangeText(getHueColor(hue))}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.previews}>
        {PREVIEW_THEME_NAMES.map(name => (
          <AccentPreview
            key={name}
            themeName={name}
            accent={accent ?? initialAccent}
          />
        ))}
      </View>
      <FormField
        label={t('settings.accent.code')}
        hint={t('settings.accent.hint')}
        error={hasError ? t('settings.accent.invalid') : null}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={submit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hues: {flexDirection: 'row', justifyContent: 'space-between'},
  previews: {flexDirection: 'row', gap: SPACING.sm},
  preview: {
    flex: 1,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: StyleSheet.hairlineWidth,
    alignItems: 'center',
  },
});
