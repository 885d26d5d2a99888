export const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_SCENE_COUNT = 20000;
export const MAX_IMPORT_BYTES = 2048 * MEGABYTE;

/**
 * The largest ZIP file, and the largest entry in one. ProjectFs moves whole
 * files as base64, so either is in memory several times over.
 */
export const MAX_ZIP_BYTES = 100 * MEGABYTE;
