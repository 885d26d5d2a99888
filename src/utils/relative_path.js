/**
 * Returns the segments of a '/'-separated relative path; '' has none. Throws
 * RangeError for a path that is absolute or has an empty, '.' or '..' segment,
 * so that no caller can leave its root directory.
 */
export function splitRelativePath(path) {
  const segments = path === '' ? [] : path.split('/');
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw new RangeError(`Expected a normalized relative path: path=${path}`);
  }
  return segments;
}
