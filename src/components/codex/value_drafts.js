import {isEmptyValue, parseNumber} from '../../domain/world/fields';
import {i18n} from '../../locales';

const TYPED_KINDS = ['text', 'number'];

/** Returns the name of a field's input, which no other input of a form has. */
export function getValueInputName(key) {
  return `values.${key}`;
}

/** Returns what the inputs of `fields` start with, by key: text for a typed kind, else the value or null. */
export function createDrafts(world, fields, values) {
  const createDraft = (field, value = null) =>
    TYPED_KINDS.includes(field.kind) ? world.formatValue(field, value) : value;
  return Object.fromEntries(
    fields.map(field => [field.key, createDraft(field, values[field.key])]),
  );
}

/**
 * Parses the `drafts` of `fields`, by key. Returns `{values, errors}`: an empty
 * draft gives null, and `errors` holds a message for each invalid one, by
 * input name.
 */
export function parseDrafts(fields, drafts) {
  const values = {};
  const errors = {};
  for (const {key, kind} of fields) {
    const draft = TYPED_KINDS.includes(kind) ? drafts[key].trim() : drafts[key];
    if (isEmptyValue(draft)) {
      values[key] = null;
    } else if (kind !== 'number') {
      values[key] = draft;
    } else if (parseNumber(draft) === null) {
      errors[getValueInputName(key)] = i18n.t('errors.numberInvalid');
    } else {
      values[key] = parseNumber(draft);
    }
  }
  return {values, errors};
}
