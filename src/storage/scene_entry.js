import {countMarkdownWords} from '../editor/plain_text';
import {encodeUtf8} from '../utils/encoding';
import {FILE_ERROR} from './file_error';
import {splitFrontMatter} from './front_matter';
import {hashText} from './hash';
import {getFileStem} from './paths';
import {MAX_SCENE_BYTES} from './project_layout';

// A scene entry is all that the app knows of a scene file without reading it:
// {filePath, size, modifiedTime, hash, headerId, wordCount, warningCode} and
// the SCENE_FIELD_KEYS.

const SCENE_FIELD_KEYS = [
  'title',
  'storyDate',
  'povEntityId',
  'tags',
  'plotlineIds',
];

const MAX_BYTES_PER_CODE_UNIT = 3;
const READ_ONLY_WARNING_CODES = ['notUtf8', 'tooLarge', 'unreadableFile'];

export function isReadOnlyEntry(entry) {
  return READ_ONLY_WARNING_CODES.includes(entry.warningCode);
}

/** Whether a file that holds `text` would be refused when it is next read. */
export function isOverSizeLimit(text) {
  const maxByteCount = text.length * MAX_BYTES_PER_CODE_UNIT;
  return (
    maxByteCount > MAX_SCENE_BYTES && encodeUtf8(text).length > MAX_SCENE_BYTES
  );
}

/** Returns the front matter fields of `entry`. */
export function getSceneFields(entry) {
  return Object.fromEntries(SCENE_FIELD_KEYS.map(key => [key, entry[key]]));
}

function readString(value) {
  return typeof value === 'string' && value.trim() ? value.trim() : null;
}

function readOptionalString(value) {
  return /^(null|~)$/.test(value) ? null : readString(value);
}

function readStringList(value) {
  const items = Array.isArray(value)
    ? value
    : (readOptionalString(value)?.split(',') ?? []);
  return [...new Set(items.map(readString).filter(Boolean))];
}

/** Reads `{year, month, day}` or `year-month-day`. */
function readStoryDate(value) {
  const text =
    typeof value === 'object' && value
      ? `${value.year}-${value.month}-${value.day}`
      : value;
  const match = /^(-?\d+)-(\d+)-(\d+)$/.exec(text);
  if (!match) {
    return null;
  }
  const [year, month, day] = match.slice(1).map(Number);
  return {year, month, day};
}

/** Returns `headerId` and the scene fields from front matter `values`. */
export function readSceneFields(values, filePath) {
  const lowerCaseValues = {};
  for (const key of Object.keys(values)) {
    lowerCaseValues[key.toLowerCase()] = values[key];
  }
  const {id, title, storydate, poventityid, tags, plotlineids} =
    lowerCaseValues;
  return {
    headerId: readOptionalString(id),
    title: readString(title) ?? getFileStem(filePath),
    storyDate: readStoryDate(storydate),
    povEntityId: readOptionalString(poventityid),
    tags: readStringList(tags),
    plotlineIds: readStringList(plotlineids),
  };
}

/** Returns the entry of a file that has not been read. */
export function createBlankEntry(filePath) {
  return {
    filePath,
    size: null,
    modifiedTime: 0,
    hash: null,
    wordCount: 0,
    warningCode: null,
    ...readSceneFields({}, filePath),
  };
}

/**
 * Reads the scene file at `filePath`. Returns the result of splitFrontMatter
 * with `text`, or `{warningCode}` if it has none. Rejects with NOT_FOUND.
 */
export async function readSceneFile(directory, filePath) {
  try {
    const text = await directory.read(filePath);
    // UTF-16 without a BOM is valid UTF-8, with a NUL in each ASCII character.
    return text.includes('\0')
      ? {warningCode: 'notUtf8'}
      : {text, ...splitFrontMatter(text)};
  } catch (error) {
    if (error.code === FILE_ERROR.NOT_FOUND) {
      throw error;
    }
    const isEncodingError = error.code === FILE_ERROR.INVALID_ENCODING;
    return {warningCode: isEncodingError ? 'notUtf8' : 'unreadableFile'};
  }
}

/** Returns the entry of `listedFile`, an item of ProjectDirectory.listFiles. */
export async function readSceneEntry(directory, listedFile) {
  const {path: filePath, size, modifiedTime} = listedFile;
  const file =
    size > MAX_SCENE_BYTES
      ? {warningCode: 'tooLarge'}
      : await readSceneFile(directory, filePath).catch(() => ({
          warningCode: 'unreadableFile',
        }));
  if (file.warningCode) {
    return {
      ...createBlankEntry(filePath),
      // Without a size, the next scan tries a file that failed to read again.
      size: file.warningCode === 'unreadableFile' ? null : size,
      modifiedTime,
      hash: `unread${size}`,
      warningCode: file.warningCode,
    };
  }
  return {
    filePath,
    size,
    modifiedTime,
    hash: hashText(file.text),
    wordCount: countMarkdownWords(file.body),
    warningCode: file.isReadable ? null : 'frontMatter',
    ...readSceneFields(file.values, filePath),
  };
}
