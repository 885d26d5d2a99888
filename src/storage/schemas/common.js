import * as v from 'valibot';

// Every record is a loose object, so unknown keys survive a save. Known keys
// are written in the order of their schema.

export const id = v.pipe(v.string(), v.nonEmpty());

export const timestamp = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

export const optionalText = v.nullish(v.string(), '');

export const storyDate = v.looseObject({
  year: v.number(),
  month: v.number(),
  day: v.number(),
});

/** A list that is empty when its key is absent. */
export function listOf(itemSchema) {
  return v.nullish(v.array(itemSchema), () => []);
}

/** A value that is null when its key is absent. */
export function nullOr(schema) {
  return v.nullish(schema, null);
}

/** A hex colour; anything else reads as `fallbackColor`. */
export function hexColor(fallbackColor) {
  return v.fallback(v.pipe(v.string(), v.hexColor()), fallbackColor);
}
