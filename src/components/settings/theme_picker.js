import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, PALETTES, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';

const TILE_HEIGHT = 56;
const SELECTED_BORDER_WIDTH = 2;

// The palettes that the halves of each setting's tile show.
const PALETTES_BY_THEME = {
  system: [PALETTES.light, PALETTES.dark],
  light: [PALETTES.light, PALETTES.light],
  sepia: [PALETTES.sepia, PALETTES.sepia],
  dark: [PALETTES.dark, PALETTES.dark],
};

function TileHalf({palette, letter, alignItems}) {
  const styles = useStyles();
  return (
    <View style={[styles.half, {backgroundColor: palette.page, alignItems}]}>
      <AppText
        variant="manuscript"
        allowFontScaling={false}
        style={{color: palette.text}}>
        {letter}
      </AppText>
    </View>
  );
}

/** Chooses the `theme` setting from a small page in each theme. */
export function ThemePicker({value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [firstLetter, secondLetter] = t('settings.themeSample');
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.theme')}
      style={styles.group}>
      {Object.entries(PALETTES_BY_THEME).map(([theme, [left, right]]) => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === value}
          accessibilityLabel={t(`settings.themes.${theme}`)}
          onPress={() => onChange(theme)}
          style={styles.option}>
          <View
            style={[
              styles.tile,
              {backgroundColor: right.page},
              theme === value && styles.selected,
            ]}>
            <TileHalf
              palette={left}
              letter={firstLetter}
              alignItems="flex-end"
            />
            <TileHalf
              palette={right}
              letter={secondLetter}
              alignItems="flex-start"
            />
          </View>
          <AppText
            variant={theme === value ? 'captionStrong' : 'caption'}
            color={theme === value ? 'text' : 'textSecondary'}
            style={styles.label}>
            {t(`settings.themes.${theme}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  group: {flexDirection: 'row', gap: SPACING.sm},
  option: {flex: 1, gap: SPACING.xs},
  tile: {
    height: TILE_HEIGHT,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  selected: {borderWidth: SELECTED_BORDER_WIDTH, borderColor: colors.accent},
  half: {flex: 1, justifyContent: 'center'},
  label: {textAlign: 'center'},
}));
