import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.01;
const TINT_RATIO = 0.14;

/** Returns the WCAG contrast ratio of two colours, from 1 to 21. */
export function getContrast(foreground, background) {
  return colord(foreground).contrast(background);
}

/** Returns `color` with an opacity of `alpha`, from 0 to 1. */
export function applyAlpha(color, alpha) {
  return colord(color).alpha(alpha).toRgbString();
}

/**
 * Returns the `accent` and `accentBackground` roles for a custom `hexColor`.
 * Only its lightness changes, until it reaches 4.5:1 on every ground of
 * `palette` and under `palette.onAccent`.
 */
export function deriveAccentColors(hexColor, palette) {
  const baseColor = colord(hexColor).alpha(1);
  const accentBackground = colord(palette.surface)
    .mix(baseColor, TINT_RATIO)
    .toHex();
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
