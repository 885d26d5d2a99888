import {hashText} from './hash';
import {getPathKey} from './paths';

// 48 code points of 4 bytes each leave room for a suffix within 255 bytes.
const MAX_STEM_LENGTH = 48;
const FALLBACK_STEM = 'untitled';
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

function createStem(text, separator) {
  const words = text.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const stem = Array.from(words.join(separator))
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/[ -]$/, '');
  if (WINDOWS_DEVICE_NAME.test(stem)) {
    return `${stem}_`;
  }
  return stem || FALLBACK_STEM;
}

/** Returns a short, lower-case file name stem for `title`, valid on every platform. */
export function createSlug(title) {
  return createStem(title.toLowerCase().replace(/['’]/g, ''), '-');
}

/** Like createSlug, but keeps letter case and spaces. */
export function createDisplayStem(title) {
  return createStem(title.replace(/['’]/g, ''), ' ');
}

/** Returns a distinct, safe file name stem for any `id`, such as `../A`. */
export function encodeId(id) {
  return /^[a-z0-9][a-z0-9-]{0,63}$/.test(id)
    ? id
    : `${createSlug(id)}_${hashText(id)}`;
}

/** Returns `stem + extension`, numbered if `takenNames` holds it in any letter case. */
export function findFreeName(stem, extension, takenNames) {
  const takenKeys = new Set(takenNames.map(getPathKey));
  let name = stem + extension;
  for (let number = 2; takenKeys.has(getPathKey(name)); number++) {
    name = `${stem}-${number}${extension}`;
  }
  return name;
}
