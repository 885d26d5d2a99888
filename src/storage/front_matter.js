import {dump, FAILSAFE_SCHEMA, loadAll} from 'js-yaml';
import {parsePlainYaml} from './plain_yaml';

const BOM = '\uFEFF';
const LINE_ENDING = /\r\n|\n|\r/;
const LINE = /[^\r\n]*(?:\r\n|\n|\r)/g;
const OPENING_FENCE = /^\uFEFF?(?:[ \t]*[\r\n])*---[ \t]*(?:\r\n|\n|\r)/;
const CLOSING_FENCE = /^(?:---|\.\.\.)[ \t]*(?:\r\n|\n|\r|$)/m;
const STARTS_WITH_KEY = /^(?:\s*#.*[\r\n])*\s*[\w-]+[ \t]*:/;

// The failsafe schema reads every scalar as a string, so `id: 012` keeps its zero.
function parseMapping(yaml) {
  const value =
    parsePlainYaml(yaml) ?? loadAll(yaml, {schema: FAILSAFE_SCHEMA})[0];
  const mapping = value || {};
  const isMapping = typeof mapping === 'object' && !Array.isArray(mapping);
  return isMapping ? mapping : null;
}

/**
 * Splits a file into `{header, body, values, isReadable, lineEnding}`, where
 * `header + body === text`. The header is the BOM and the fenced YAML, if any.
 * Prose between two leading scene breaks is body.
 */
export function splitFrontMatter(text) {
  const splitAt = (headerLength, values, isReadable) => ({
    header: text.slice(0, headerLength),
    body: text.slice(headerLength),
    values,
    isReadable,
    lineEnding: LINE_ENDING.exec(text)?.[0] ?? '\n',
  });
  const bomLength = text.startsWith(BOM) ? 1 : 0;
  const opening = OPENING_FENCE.exec(text);
  if (!opening) {
    return splitAt(bomLength, {}, true);
  }
  const remainder = text.slice(opening[0].length);
  const closing = CLOSING_FENCE.exec(remainder);
  const startsWithKey = STARTS_WITH_KEY.test(remainder);
  if (!closing) {
    return splitAt(bomLength, {}, !startsWithKey);
  }
  const headerLength = opening[0].length + closing.index + closing[0].length;
  try {
    const values = parseMapping(remainder.slice(0, closing.index));
    if (values) {
      return splitAt(headerLength, values, true);
    }
  } catch {
    // Invalid YAML is classified below, like YAML that is not a mapping.
  }
  return splitAt(startsWithKey ? headerLength : bomLength, {}, !startsWithKey);
}

function isEmptyValue(value) {
  return value === null || (Array.isArray(value) && value.length === 0);
}

function formatEntry(key, value, lineEnding) {
  return isEmptyValue(value)
    ? ''
    : dump({[key]: value}, {flowLevel: 1, lineWidth: -1}).replace(
        /\n/g,
        lineEnding,
      );
}

function replaceEntry(yaml, key, entryText) {
  const lines = yaml.match(LINE) ?? [];
  const keyPattern = new RegExp(`^["']?${key}["']?[ \\t]*:`, 'i');
  const startIndex = lines.findIndex(line => keyPattern.test(line));
  if (startIndex === -1) {
    return yaml + entryText;
  }
  // The value continues over indented lines and list items. Blank lines and
  // comments belong to it only where more of the value follows.
  let endIndex = startIndex + 1;
  for (let index = endIndex; index < lines.length; index++) {
    if (/^\s*(#|$)/.test(lines[index])) {
      continue;
    }
    if (!/^([ \t]|-\s|[\]}])/.test(lines[index])) {
      break;
    }
    endIndex = index + 1;
  }
  lines.splice(startIndex, endIndex - startIndex, entryText);
  return lines.join('');
}

/**
 * Returns the header of `file` (from splitFrontMatter) with `changes` applied.
 * Only the lines of changed keys differ; null or [] removes a key. Returns
 * null if the YAML is unreadable or has a layout that cannot be edited by line.
 */
export function updateFrontMatter(file, changes) {
  if (!file.isReadable) {
    return null;
  }
  const {lineEnding} = file;
  const fence = `---${lineEnding}`;
  const header = OPENING_FENCE.test(file.header)
    ? file.header.replace(/[^\r\n]$/, `$&${lineEnding}`)
    : file.header + fence + fence;
  const yamlStart = OPENING_FENCE.exec(header)[0].length;
  const yamlEnd = yamlStart + CLOSING_FENCE.exec(header.slice(yamlStart)).index;
  const yaml = Object.entries(changes).reduce(
    (text, [key, value]) =>
      replaceEntry(text, key, formatEntry(key, value, lineEnding)),
    header.slice(yamlStart, yamlEnd),
  );
  const newHeader = header.slice(0, yamlStart) + yaml + header.slice(yamlEnd);
  const result = splitFrontMatter(newHeader);
  return result.isReadable && result.body === '' ? newHeader : null;
}
