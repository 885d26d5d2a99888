/** Returns whether `value` is an integer in the inclusive range `{min, max}`. */
export function isIntegerInRange(value, {min, max}) {
  return Number.isInteger(value) && value >= min && value <= max;
}

/** Returns the integer in the inclusive range `{min, max}` nearest to `value`. */
export function clampInteger(value, {min, max}) {
  return Math.min(Math.max(Math.round(value), min), max);
}

/** Returns the integer that `text` spells, or null if it spells none in `range`. */
export function parseInteger(text, range) {
  const digits = text.trim().replace(/^[−–]/, '-');
  const value = /^-?\d+$/.test(digits) ? Number(digits) : NaN;
  // Adding 0 turns -0 into 0.
  return isIntegerInRange(value, range) ? value + 0 : null;
}
