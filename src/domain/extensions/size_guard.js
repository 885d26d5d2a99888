import {EXTENSION_LIMITS, ExtensionFailure} from './limits';

/** Throws if a string of `length` characters is over the limit. */
export function checkStringLength(length) {
  if (length > EXTENSION_LIMITS.stringLength) {
    throw new ExtensionFailure('stringLength');
  }
}

/** Whether `value` is a JSONata function, whose fields are interpreter state. */
function isJsonataFunction(value) {
  return Boolean(value?._jsonata_lambda || value?._jsonata_function);
}

/**
 * Returns `checkValue(value)`, which throws if `value` is too large.
 *
 * Size counts a shared part once for each reference. Forty nestings of
 * `{"a": $x, "b": $x}` take no memory, but `$string` or `=` would never return.
 */
export function createSizeGuard(input) {
  const sizes = new WeakMap();

  function measureValue(value) {
    if (typeof value === 'string') {
      return value.length + 1;
    }
    if (typeof value !== 'object' || !value || isJsonataFunction(value)) {
      return 1;
    }
    if (!sizes.has(value)) {
      const parts = Array.isArray(value) ? value : Object.entries(value).flat();
      sizes.set(
        value,
        parts.reduce((size, part) => size + measureValue(part), 1),
      );
    }
    return sizes.get(value);
  }

  const maxSize = 2 * measureValue(input) + EXTENSION_LIMITS.extraValueSize;

  return function checkValue(value) {
    if (typeof value === 'string') {
      checkStringLength(value.length);
    } else if (
      Array.isArray(value) &&
      value.length > EXTENSION_LIMITS.sequenceLength
    ) {
      throw new ExtensionFailure('sequenceLength');
    } else if (measureValue(value) > maxSize) {
      throw new ExtensionFailure('valueSize');
    }
  };
}
