import * as v from 'valibot';
import {id, listOf, nullOr, optionalText, timestamp} from './common';
import {
  actSchema,
  bookSchema,
  chapterSchema,
  sceneReferenceSchema,
} from './manuscript';
import {entitySchema} from './world';

function createItemSchema(kind, dataSchema) {
  return v.looseObject({
    id,
    kind: v.literal(kind),
    title: v.string(),
    location: optionalText,
    deletedAt: timestamp,
    isMissing: v.optional(v.boolean(), false),
    // The ids of the ancestors, nearest first, and of the earlier siblings.
    ancestorIds: listOf(id),
    precedingIds: listOf(id),
    data: dataSchema,
    scenes: listOf(
      v.looseObject({
        id,
        filePath: v.string(),
        title: v.string(),
        wordCount: v.number(),
        hash: nullOr(v.string()),
      }),
    ),
  });
}

/** trash/<id>.json. `data` is the deleted node with its descendants, or the entity. */
export const trashItemSchema = v.variant('kind', [
  createItemSchema('book', bookSchema),
  createItemSchema('act', actSchema),
  createItemSchema('chapter', chapterSchema),
  createItemSchema('scene', sceneReferenceSchema),
  createItemSchema('entity', entitySchema),
]);
