import {createContext, useContext, useMemo} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';

import {createTheme, resolveThemeName} from './create_theme';

const ThemeContext = createContext(createTheme('light'));

/** Provides the theme for the settings `themeSetting` and `accent`. */
export function ThemeProvider({themeSetting, accent, children}) {
  const name = resolveThemeName(themeSetting, useColorScheme());
  const theme = useMemo(() => createTheme(name, accent), [name, accent]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns the current `{name, isDark, colors}`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook for a style sheet that is built once for each theme:
 * `const useStyles = createThemedStyles(({colors}) => ({…}))`.
 */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
