import {CHAPTER_STATUSES} from '../../domain/chapter_statuses';
import {listTagsByFrequency} from '../../domain/tags';
import {i18n} from '../../locales';
import {joinDetails} from '../formatting';
import {formatNodeLabel} from '../manuscript/node_labels';

// An option is {value, label, section}, as sheets.pickOptions takes it.

function getBookSection({manuscript}, bookId) {
  return manuscript.books.length > 1
    ? formatNodeLabel(manuscript.getBook(bookId))
    : undefined;
}

function listPovOptions({entities, manuscript}) {
  const usedIds = new Set(manuscript.scenes.map(scene => scene.povEntityId));
  return entities.values
    .filter(({id, typeId}) => typeId === 'character' || usedIds.has(id))
    .sort(
      (first, second) =>
        usedIds.has(second.id) - usedIds.has(first.id) ||
        first.name.localeCompare(second.name),
    )
    .map(({id, name}) => ({value: id, label: name}));
}

const OPTION_LISTERS = {
  status: () =>
    CHAPTER_STATUSES.map(value => ({
      value,
      label: i18n.t(`chapterStatuses.${value}`),
    })),
  plotlineIds: project =>
    project.plan.plotlines.values.map(({id, name, bookId}) => ({
      value: id,
      label: name,
      section: getBookSection(project, bookId),
    })),
  povIds: listPovOptions,
  tags: ({manuscript}) =>
    listTagsByFrequency(manuscript.scenes).map(tag => ({
      value: tag,
      label: tag,
    })),
  actIds: project =>
    project.manuscript.books
      .flatMap(book => book.acts)
      .map(act => ({
        value: act.id,
        label: formatNodeLabel(act),
        section: getBookSection(project, act.book.id),
      })),
};

/** `items` are `{id, name, bookId}`. A name that another book uses gets its book. */
function findDistinctName({manuscript}, items, id) {
  const item = items.find(other => other.id === id);
  const isAmbiguous =
    item &&
    items.some(
      ({name, bookId}) => name === item.name && bookId !== item.bookId,
    );
  return isAmbiguous
    ? i18n.t('smartLists.nameInBook', {
        name: item.name,
        book: manuscript.getBook(item.bookId).title,
      })
    : item?.name;
}

function listActNames({manuscript}) {
  return manuscript.books
    .flatMap(book => book.acts)
    .map(({id, title, book}) => ({id, name: title, bookId: book.id}));
}

const LABEL_RESOLVERS = {
  status: (_, status) => i18n.t(`chapterStatuses.${status}`, status),
  plotlineIds: (project, id) =>
    findDistinctName(project, project.plan.plotlines.values, id),
  povIds: ({entities}, id) => entities.get(id)?.name,
  tags: (_, tag) => tag,
  actIds: (project, id) => findDistinctName(project, listActNames(project), id),
};

/** Returns the name of one `value` of the filter `key`, or "Deleted". */
export function getValueLabel(project, key, value) {
  return LABEL_RESOLVERS[key](project, value) ?? i18n.t('smartLists.deleted');
}

/**
 * Returns the options of the filter `key`. Any of `selectedValues` that the
 * project no longer has is included, so that it can be deselected.
 */
export function listFilterOptions(project, key, selectedValues) {
  const options = OPTION_LISTERS[key](project);
  const goneOptions = selectedValues
    .filter(value => !options.some(option => option.value === value))
    .map(value => ({value, label: getValueLabel(project, key, value)}));
  return [...goneOptions, ...options];
}

/** Returns "Draft, Revised" for the `values` of the filter `key`. */
export function formatFilterValues(project, key, values) {
  const labels = values.map(value => getValueLabel(project, key, value));
  return [...new Set(labels)].join(', ');
}

/** Returns "500 or more", or '' if neither limit is set. */
export function formatWordRange({minWords: min, maxWords: max}) {
  if (max === null) {
    return min === null ? '' : i18n.t('smartLists.words.atLeast', {min});
  }
  return min === null
    ? i18n.t('smartLists.words.atMost', {max})
    : i18n.t('smartLists.words.between', {min, max});
}

/** Returns one line that names every filter that is set. */
export function summarizeFilters(project, filters) {
  const formatValues = key => formatFilterValues(project, key, filters[key]);
  const tags = formatValues('tags');
  const range = formatWordRange(filters);
  return (
    joinDetails(
      ...['status', 'plotlineIds', 'povIds', 'actIds'].map(formatValues),
      tags && i18n.t('smartLists.tagSummary', {tags}),
      range && i18n.t('smartLists.words.summary', {range}),
      filters.hasComments !== null &&
        i18n.t(`smartLists.comments.${filters.hasComments}`),
    ) || i18n.t('smartLists.allScenes')
  );
}
