import CRC32 from 'crc-32';

/** Returns a checksum of `text` and its length, as lower-case letters and digits. */
export function hashText(text) {
  // eslint-disable-next-line no-bitwise -- CRC32.str returns a signed integer.
  const checksum = CRC32.str(text) >>> 0;
  return checksum.toString(16).padStart(8, '0') + text.length.toString(36);
}
