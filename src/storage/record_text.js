import {safeParse} from 'valibot';

/** Returns `value` as indented JSON with a final newline. */
export function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** Returns the value of JSON `text`, with or without a BOM; null if it is invalid. */
export function parseJson(text) {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    return null;
  }
}

/** Returns the record in `text`, or null if `text` is null or breaks `schema`. */
export function parseRecord(schema, text) {
  const result = safeParse(schema, parseJson(text), {abortEarly: true});
  return result.success ? result.output : null;
}
