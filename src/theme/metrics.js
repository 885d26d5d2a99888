/** Distances in points. `screen` and `page` are the side margins. */
export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
  page: 24,
};

/** Corner radii in points. */
export const RADII = {small: 6, control: 10, card: 12, sheet: 20, pill: 999};

/** Fixed sizes in points. */
export const SIZES = {
  touchTarget: 44,
  row: 48,
  header: 52,
  border: 1,
  icon: 22,
  iconMedium: 18,
  iconSmall: 15,
  iconStroke: 1.75,
  textColumn: 680,
  content: 720,
  sheet: 560,
};

/** Opacities of a control's states. */
export const OPACITY = {pressed: 0.6, disabled: 0.4, scrim: 0.35};
