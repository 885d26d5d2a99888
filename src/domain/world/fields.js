/** The kinds of value that a field can hold. */
export const FIELD_KINDS = ['text', 'number', 'date', 'choice', 'entityRef'];

const TEXTUAL_KINDS = ['text', 'number', 'choice'];
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_NUMBER = /^-?\d*[.,]?\d+$/;

/** Returns the number that `text` spells, such as "1,200" or "1,5", or null. */
export function parseNumber(text) {
  const digits = text.trim().replace('−', '-');
  if (GROUPED_NUMBER.test(digits)) {
    return Number(digits.replace(/,/g, ''));
  }
  const number = DECIMAL_NUMBER.test(digits)
    ? Number(digits.replace(',', '.'))
    : NaN;
  return Number.isFinite(number) ? number : null;
}

/** Returns the distinct, trimmed, non-empty strings of `texts`. */
export function listDistinctTexts(texts) {
  return [...new Set(texts.map(text => text.trim()))].filter(Boolean);
}

/** Whether a field's value is absent. Zero is a value. */
export function isEmptyValue(value) {
  return value === null || value === undefined || value === '';
}

/** Whether `value` has the shape of a story date. */
export function isDateValue(value) {
  return [value?.year, value?.month, value?.day].every(Number.isInteger);
}

/** Returns a readable key for `label` that none of `fields` has. */
export function createFieldKey(label, fields) {
  const words = label.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu);
  const stem = words?.join('-') ?? 'field';
  // A record drops keys such as "constructor" and "prototype" when it is parsed.
  const isTaken = key =>
    key in Object || fields.some(field => field.key === key);
  let key = stem;
  for (let suffix = 2; isTaken(key); suffix++) {
    key = `${stem}-${suffix}`;
  }
  return key;
}

/** Returns `value` of `oldField` as `newField` holds it, or null if it cannot. */
export function convertValue(value, oldField, newField) {
  if (newField.kind === oldField.kind && newField.kind !== 'choice') {
    return value;
  }
  if (![oldField, newField].every(({kind}) => TEXTUAL_KINDS.includes(kind))) {
    return null;
  }
  const text = String(value);
  if (newField.kind === 'number') {
    return parseNumber(text);
  }
  return newField.kind === 'text' || newField.options.includes(text)
    ? text
    : null;
}

/** Returns the base values of `entity`, then the values of each change. */
function listValueSets(entity) {
  return [entity.values, ...entity.changes.map(change => change.values)];
}

/** Returns every non-empty value that `entity` ever has for the field `key`. */
export function listFieldValues(entity, key) {
  return listValueSets(entity)
    .map(values => values[key])
    .filter(value => !isEmptyValue(value));
}

/**
 * Returns `entity` after `oldField` became `newField`, or was removed if that
 * is null. Values that do not fit are dropped, and so is a change left empty.
 */
export function migrateEntity(entity, oldField, newField) {
  function migrateValues(values) {
    const {[oldField.key]: value, ...otherValues} = values;
    if (isEmptyValue(value)) {
      return newField ? values : otherValues;
    }
    const newValue = newField && convertValue(value, oldField, newField);
    return newValue === null
      ? otherValues
      : {...values, [oldField.key]: newValue};
  }
  return {
    ...entity,
    values: migrateValues(entity.values),
    changes: entity.changes
      .map(change => ({...change, values: migrateValues(change.values)}))
      .filter(change => Object.keys(change.values).length > 0),
  };
}

function inferKind(value, isEntityId) {
  if (typeof value === 'number') {
    return 'number';
  }
  if (isDateValue(value)) {
    return 'date';
  }
  return isEntityId(value) ? 'entityRef' : 'text';
}

/**
 * Returns fields for the values of `entity` that `typeFields` do not describe,
 * so that they stay visible after its type is changed or deleted.
 */
export function inferExtraFields(entity, typeFields, isEntityId) {
  const keys = new Set(listValueSets(entity).flatMap(Object.keys));
  typeFields.forEach(field => keys.delete(field.key));
  return [...keys]
    .filter(key => listFieldValues(entity, key).length > 0)
    .map(key => ({
      key,
      label: key.charAt(0).toUpperCase() + key.slice(1).replace(/-/g, ' '),
      kind: inferKind(listFieldValues(entity, key)[0], isEntityId),
      options: [],
    }));
}
