import {deriveAccentColors} from './accent';
import {FIXED_COLORS, PALETTES} from './colors';

/**
 * Returns `{name, isDark, colors}`. `name` is 'light', 'dark' or 'sepia';
 * `accent` is a hex colour, or null for the theme's own.
 */
export function createTheme(name, accent = null) {
  const palette = PALETTES[name];
  const accentColors = accent ? deriveAccentColors(accent, palette) : {};
  return {
    name,
    isDark: name === 'dark',
    colors: {...palette, ...FIXED_COLORS, ...accentColors},
  };
}

/** Resolves the `theme` setting, which may be 'system', to a theme name. */
export function resolveThemeName(themeSetting, systemColorScheme) {
  if (themeSetting !== 'system') {
    return themeSetting;
  }
  return systemColorScheme === 'dark' ? 'dark' : 'light';
}
