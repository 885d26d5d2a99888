/** Returns the file:// URI of `absolutePath`, with each segment percent-encoded. */
export function convertPathToUri(absolutePath) {
  return `file://${absolutePath.replace(/[^/]+/g, encodeURIComponent)}`;
}

/** Returns the absolute path of a file:// URI. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
