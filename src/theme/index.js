export {SWATCHES} from '../domain/colors';
export {applyAlpha, getContrast} from './accent';
export {PALETTES, STATUS_COLORS} from './colors';
export {createTheme} from './create_theme';
export {OPACITY, RADII, SIZES, SPACING} from './metrics';
export {createThemedStyles, ThemeProvider, useTheme} from './theme_context';
export {FONTS, TYPOGRAPHY} from './typography';
