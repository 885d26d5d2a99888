import * as v from 'valibot';
import {id, listOf, nullOr, optionalText} from './common';
import {calendarSchema} from './plan';

const fieldValues = v.nullish(v.record(v.string(), v.unknown()), () => ({}));

const coordinate = v.pipe(v.number(), v.finite());

const entityTypeSchema = v.looseObject({
  id,
  name: v.string(),
  icon: v.string(),
  builtIn: v.optional(v.boolean(), false),
  fields: listOf(
    v.looseObject({
      key: id,
      label: v.string(),
      kind: v.picklist(['text', 'number', 'date', 'choice', 'entityRef']),
      options: listOf(v.string()),
    }),
  ),
});

/** world/world.json. Null `entityTypes` or `calendar` means the defaults. */
export const worldSchema = v.looseObject({
  entityTypes: nullOr(v.array(entityTypeSchema)),
  calendar: nullOr(calendarSchema),
  roleInverses: listOf(v.looseObject({role: v.string(), inverse: v.string()})),
  mapPositions: v.nullish(
    v.record(
      v.string(),
      v.looseObject({
        x: coordinate,
        y: coordinate,
        isProvisional: v.optional(v.boolean()),
      }),
    ),
    () => ({}),
  ),
});

export const relationshipsSchema = v.looseObject({
  relationships: listOf(
    v.looseObject({
      id,
      fromId: id,
      toId: id,
      role: v.string(),
      inverseRole: v.string(),
      pairId: id,
    }),
  ),
});

export const entitySchema = v.looseObject({
  id,
  typeId: id,
  name: v.string(),
  aliases: listOf(v.string()),
  imagePath: nullOr(v.string()),
  values: fieldValues,
  notes: optionalText,
  changes: listOf(
    v.looseObject({
      id,
      anchorKind: v.picklist(['act', 'chapter', 'scene']),
      anchorId: id,
      values: fieldValues,
    }),
  ),
});
