import {SERIES_START} from '../../domain/world/entity_state';
import {isNounRole} from '../../domain/world/roles';
import {i18n} from '../../locales';
import {formatCount, joinDetails} from '../formatting';
import {formatOrdinal} from '../manuscript/node_labels';

const SUMMARY_VALUE_COUNT = 2;

/** Returns "parent of" for a noun, and a phrase such as "lives in" unchanged. */
export function formatRole(role) {
  return isNounRole(role) ? i18n.t('world.relationships.roleOf', {role}) : role;
}

/** Returns ["Book 2", "Act I"] or ["Book 2", "Chapter 4"] for an act, chapter or scene. */
export function getAnchorOrdinals(anchor) {
  const {kind, number} = anchor.kind === 'scene' ? anchor.chapter : anchor;
  return [
    formatOrdinal('book', anchor.book.number),
    formatOrdinal(kind, number),
  ];
}

/** Returns "Book 2 · Chapter 4", followed by the title of a scene. */
export function formatAnchor(anchor) {
  return joinDetails(
    ...getAnchorOrdinals(anchor),
    anchor.kind === 'scene' && anchor.title,
  );
}

/** Returns the first text field of an entity's type, which describes it without a label. */
export function getLeadField(world, entity) {
  return world.getType(entity).fields.find(field => field.kind === 'text');
}

// Returns "Age 38 · Ferryman · Home: Old Harbour" for `[{field, value}]`.
function formatValues(world, entity, fieldValues) {
  const leadField = getLeadField(world, entity);
  return joinDetails(
    ...fieldValues.map(({field, value}) => {
      const text = world.formatValue(field, value);
      if (text && field === leadField) {
        return text;
      }
      const key = text && field.kind === 'number' ? 'number' : 'labelled';
      return i18n.t(`world.values.${key}`, {
        label: field.label,
        text: text || i18n.t('world.values.cleared'),
      });
    }),
  );
}

/**
 * Returns two values that `entity` has as of `anchorId`, on one line. The most
 * recently changed are chosen first, so that "Status: Dead" is not left out.
 */
export function formatStateSummary(world, entity, anchorId) {
  const states = world.timeline
    .getState(entity, anchorId)
    .filter(({field, value}) => world.formatValue(field, value));
  const getPosition = ({change}) => change?.position ?? SERIES_START;
  const newestStates = [...states]
    .sort((left, right) => getPosition(right) - getPosition(left))
    .slice(0, SUMMARY_VALUE_COUNT);
  return formatValues(
    world,
    entity,
    states.filter(state => newestStates.includes(state)),
  );
}

/** Returns "In book 2", "In books 1, 2 and 3" or "In 7 books" for `appearances`; '' for none. */
export function formatBookList(appearances) {
  const numbers = [...new Set(appearances.map(({scene}) => scene.book.number))];
  const count = numbers.length;
  if (count === 0) {
    return '';
  }
  const key = count > 4 ? 'inManyBooks' : 'inBooks';
  return i18n.t(`world.appearances.${key}`, {
    count,
    others: numbers.slice(0, -1).join(', '),
    last: numbers[count - 1],
  });
}

/** Returns the `values` of a change to `entity` on one line, in the order of its fields. */
export function formatChange(world, entity, values) {
  return formatValues(
    world,
    entity,
    world
      .getFields(entity)
      .filter(({key}) => key in values)
      .map(field => ({field, value: values[field.key]})),
  );
}

/** Returns "86 scenes in 3 books". */
export function formatAppearanceCount(appearances) {
  const bookIds = new Set(appearances.map(({scene}) => scene.book.id));
  return i18n.t('world.entity.scenesInBooks', {
    scenes: formatCount('scenes', appearances.length),
    books: formatCount('books', bookIds.size),
  });
}

/** Returns "Changes later, in Book 2 · Act I." if a change of `entity` sets `field`, else undefined. */
export function formatFirstChangeHint({timeline}, entity, field) {
  const change = timeline
    .listChanges(entity)
    .find(({values}) => field.key in values);
  return (
    change &&
    i18n.t('world.entity.changesLater', {
      anchor: formatAnchor(timeline.getAnchor(change.anchorId)),
    })
  );
}
