/* eslint-disable no-bitwise -- A hash is bit arithmetic. */

const MULTIPLIER = 0x5bd1e995;
const encoder = new TextEncoder();

/**
 * Returns a 32-bit checksum of `text` and its length, as lower-case letters and
 * digits. It takes four bytes a step, because without a JIT a library's loop
 * over characters costs more than the rest of a save.
 */
export function hashText(text) {
  // Three bytes of padding put the last byte of `text` inside a whole word.
  const bytes = encoder.encode(`${text}\0\0\0`);
  const words = new Int32Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length >> 2,
  );
  const {imul} = Math;
  let hash = 1;
  for (let index = 0, {length} = words; index < length; index++) {
    hash = imul(hash ^ words[index], MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, '0') + text.length.toString(36);
}
