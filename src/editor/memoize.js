/**
 * Caches `compute(key)` by the identity of the immutable object `key`, for as
 * long as that object is alive. `compute` must not return undefined.
 */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
