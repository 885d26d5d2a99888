import * as v from 'valibot';
import {CHAPTER_STATUSES} from '../../domain/chapter_statuses';
import {getDefaultSwatch} from '../../domain/colors';
import {FORMAT_VERSION} from '../project_layout';
import {hexColor, id, listOf, nullOr, optionalText, timestamp} from './common';
import {eventSchema, plotlineSchema, smartListSchema} from './plan';

const color = hexColor(getDefaultSwatch(0));

export const projectSchema = v.looseObject({
  formatVersion: v.literal(FORMAT_VERSION),
  id,
  name: v.string(),
  color,
  createdAt: timestamp,
  worldBibleId: id,
  bookIds: listOf(id),
  authorName: optionalText,
  lastExportedAt: nullOr(timestamp),
  smartLists: listOf(smartListSchema),
});

export const sceneReferenceSchema = v.looseObject({id, filePath: v.string()});

export const chapterSchema = v.looseObject({
  id,
  title: v.string(),
  status: v.fallback(v.picklist(CHAPTER_STATUSES), 'draft'),
  color,
  isUnsorted: v.optional(v.boolean()),
  scenes: listOf(sceneReferenceSchema),
});

export const actSchema = v.looseObject({
  id,
  title: v.string(),
  chapters: listOf(chapterSchema),
});

export const bookSchema = v.looseObject({
  id,
  title: v.string(),
  color,
  acts: listOf(actSchema),
  plotlines: listOf(plotlineSchema),
  events: listOf(eventSchema),
});

const comments = listOf(
  v.looseObject({
    id,
    anchorStart: nullOr(v.number()),
    anchorEnd: nullOr(v.number()),
    quote: optionalText,
    text: optionalText,
    resolved: v.optional(v.boolean(), false),
  }),
);

/** comments/<sceneId>.json. `id` is the id of the scene. */
export const sceneCommentsSchema = v.looseObject({id, comments});

export const snapshotSchema = v.looseObject({
  createdAt: timestamp,
  label: nullOr(v.string()),
  body: v.string(),
  comments,
});
