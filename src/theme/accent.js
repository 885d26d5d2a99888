import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.01;
const TINT_RATIOS = [0.14, 0.1, 0.06, 0];

/** Returns the WCAG contrast ratio of two colours, from 1 to 21. */
export function getContrast(foreground, background) {
  return colord(foreground).contrast(background);
}

/** Returns `color` with an opacity of `alpha`, from 0 to 1. */
export function applyAlpha(color, alpha) {
  return colord(color).alpha(alpha).toRgbString();
}

// The strongest tint of the surface on which secondary text stays readable.
function deriveTint(color, {surface, textSecondary}) {
  return TINT_RATIOS.map(ratio =>
    colord(surface).mix(color, ratio).toHex(),
  ).find(tint => getContrast(textSecondary, tint) >= MIN_TEXT_CONTRAST);
}

/**
 * Returns the `accent` and `accentBackground` roles for a custom `hexColor`.
 * Only its lightness changes, until it reaches 4.5:1 on every ground of
 * `palette` and under `palette.onAccent`.
 */
export function deriveAccentColors(hexColor, palette) {
  const baseColor = colord(hexColor).alpha(1);
  const accentBackground = deriveTint(baseColor, palette);
  const grounds = [
    palette.background,
    palette.surface,
    palette.page,
    palette.fill,
    palette.onAccent,
    accentBackground,
  ];
  const isReadable = color =>
    grounds.every(ground => getContrast(color, ground) >= MIN_TEXT_CONTRAST);
  const direction = colord(palette.background).isDark() ? 1 : -1;

  for (let amount = 0; amount < 1; amount += LIGHTNESS_STEP) {
    const accent = baseColor.lighten(direction * amount).toHex();
    if (isReadable(accent)) {
      return {accent, accentBackground};
    }
  }
  return {accent: palette.text, accentBackground};
}
