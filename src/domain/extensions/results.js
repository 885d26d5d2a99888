import * as v from 'valibot';

import {EXTENSION_LIMITS, ExtensionFailure} from './limits';

const MAX_TEXT_LENGTH = 20000;
const MAX_CELL_LENGTH = 500;

function truncateText(text, maxLength) {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

const createTextSchema = maxLength =>
  v.pipe(
    v.union([v.string(), v.number(), v.boolean()]),
    v.transform(value => truncateText(String(value), maxLength)),
  );

const shortTextSchema = createTextSchema(MAX_CELL_LENGTH);

const tableRowSchema = v.pipe(
  v.unknown(),
  v.check(row => !Array.isArray(row)),
  v.record(shortTextSchema, v.nullish(v.union([v.number(), shortTextSchema]))),
);

const listRowSchema = v.object({
  title: shortTextSchema,
  detail: v.nullish(shortTextSchema),
  sceneId: v.nullish(v.string()),
  entityId: v.nullish(v.string()),
});

function parseValue(schema, value, reason) {
  const {success, output} = v.safeParse(schema, value, {abortEarly: true});
  if (!success) {
    throw new ExtensionFailure(reason);
  }
  return output;
}

// JSONata gives one match as the value itself, and none as undefined.
function parseRows(rowSchema, value, reason) {
  return parseValue(v.array(rowSchema), [value ?? []].flat(), reason);
}

function createTextResult(value) {
  const schema = createTextSchema(MAX_TEXT_LENGTH);
  const text = parseValue(schema, value ?? '', 'notText');
  return {text, isEmpty: text === ''};
}

function createTableResult(value) {
  const records = parseRows(tableRowSchema, value, 'notTable');
  const titles = [...new Set(records.flatMap(record => Object.keys(record)))];
  if (titles.length > EXTENSION_LIMITS.columnCount) {
    throw new ExtensionFailure('notTable');
  }
  const rows = records
    .map(record => new Map(Object.entries(record)))
    .map(cells => titles.map(title => cells.get(title) ?? ''));
  const columns = titles.map((title, index) => ({
    title,
    isNumeric: rows.some(cells => typeof cells[index] === 'number'),
  }));
  return {columns, rows, isEmpty: columns.length === 0};
}

function createListResult(value) {
  const rows = parseRows(listRowSchema, value, 'notList');
  return {rows, isEmpty: rows.length === 0};
}

const RESULT_FACTORIES = {
  text: createTextResult,
  table: createTableResult,
  list: createListResult,
};

/** The values of a command's `result` field. */
export const RESULT_TYPES = Object.keys(RESULT_FACTORIES);

/**
 * Returns an expression's `value` as `{type, isEmpty}` with only strings and
 * numbers beside: `text`; `columns` and `rows` of cells; or `rows` of `{title,
 * detail, sceneId, entityId}`. Throws an ExtensionFailure on another shape.
 */
export function createResult(type, value) {
  return {type, ...RESULT_FACTORIES[type](value)};
}
