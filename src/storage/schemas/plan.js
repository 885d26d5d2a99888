import * as v from 'valibot';
import {SWATCHES} from '../../domain/colors';
import {hexColor, id, listOf, nullOr, optionalText, storyDate} from './common';

export const plotlineSchema = v.looseObject({
  id,
  name: v.string(),
  color: hexColor(SWATCHES[0]),
});

export const eventSchema = v.looseObject({
  id,
  title: v.string(),
  storyDate: nullOr(storyDate),
  note: optionalText,
});

export const calendarSchema = v.looseObject({
  months: v.array(v.looseObject({name: v.string(), days: v.number()})),
  weekDays: v.array(v.string()),
  epochYear: v.number(),
});

export const smartListSchema = v.looseObject({
  id,
  name: v.string(),
  filters: v.looseObject({
    status: listOf(v.string()),
    plotlineIds: listOf(id),
    povIds: listOf(id),
    tags: listOf(v.string()),
    minWords: nullOr(v.number()),
    maxWords: nullOr(v.number()),
    actIds: listOf(id),
    hasComments: nullOr(v.boolean()),
  }),
});
