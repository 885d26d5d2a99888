/** The colours that chapters, plotlines, covers and avatars can take. */
export const SWATCHES = [
  '#BC4A33',
  '#A36A0B',
  '#4A7C49',
  '#257C7C',
  '#4670B2',
  '#8060AD',
  '#B34F7B',
  '#667280',
];

const FIRST_SWATCH_INDEX = 3;
const SWATCH_STEP = 3;

/** Returns the default colour of the item at `index`; neighbours differ in hue. */
export function getDefaultSwatch(index) {
  return SWATCHES[(FIRST_SWATCH_INDEX + index * SWATCH_STEP) % SWATCHES.length];
}
