import fc from 'fast-check';
import {
  decodeBase64AsText,
  decodeUtf8,
  encodeTextAsBase64,
  encodeUtf8,
} from '../../src/utils/encoding';

const checkForAnyText = predicate =>
  fc.assert(fc.property(fc.string({unit: 'binary'}), predicate), {seed: 1});

test('UTF-8 conversion agrees with Node in both directions', () => {
  checkForAnyText(text => {
    expect([...encodeUtf8(text)]).toEqual([...Buffer.from(text)]);
    expect(decodeUtf8(Buffer.from(text))).toBe(text);
  });
});

test('base64 conversion of text agrees with Node in both directions', () => {
  checkForAnyText(text => {
    const base64 = Buffer.from(text).toString('base64');
    expect(encodeTextAsBase64(text)).toBe(base64);
    expect(decodeBase64AsText(base64)).toBe(text);
  });
});

test('decodes a 2 MB file', () => {
  const text = 'aż'.repeat(700_000);
  expect(decodeUtf8(Buffer.from(text))).toBe(text);
});
