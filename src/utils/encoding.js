// Hermes has no TextDecoder, and a codec written in JavaScript is slow without
// a JIT. Every conversion therefore goes through a binary string (one character
// a byte) and the engine's native functions.

// Keeps String.fromCharCode below every engine's argument limit.
const CHUNK_LENGTH = 8192;

const textToBinary = text => unescape(encodeURIComponent(text));
const binaryToText = binary => decodeURIComponent(escape(binary));

function bytesToBinary(bytes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
    chunks.push(String.fromCharCode.apply(null, chunk));
  }
  return chunks.join('');
}

function binaryToBytes(binary) {
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/** Returns the UTF-8 bytes of `text`. Throws URIError on a lone surrogate. */
export function encodeUtf8(text) {
  return binaryToBytes(textToBinary(text));
}

/** Returns the text of `bytes`, BOM kept. Throws URIError on invalid UTF-8. */
export function decodeUtf8(bytes) {
  return binaryToText(bytesToBinary(bytes));
}

/** Returns the base64 form of a Uint8Array. */
export function encodeBase64(bytes) {
  return btoa(bytesToBinary(bytes));
}

/** Returns the bytes of `base64` as a Uint8Array. */
export function decodeBase64(base64) {
  return binaryToBytes(atob(base64));
}

/** Same as `encodeBase64(encodeUtf8(text))`, with no loop over the bytes. */
export function encodeTextAsBase64(text) {
  return btoa(textToBinary(text));
}

/** Same as `decodeUtf8(decodeBase64(base64))`, with no loop over the bytes. */
export function decodeBase64AsText(base64) {
  return binaryToText(atob(base64));
}
