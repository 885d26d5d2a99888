import {createId, getIds} from '../../domain/ids';
import {removeDuplicateNodes, removeNodes} from '../../domain/manuscript_edits';
import {i18n} from '../../locales';
import {
  getParentPath,
  getPathKey,
  isInsideDirectory,
} from '../../storage/paths';

/** Returns the act with which a book starts. */
export function createFirstAct() {
  return {id: createId(), title: i18n.t('storage.firstActTitle'), chapters: []};
}

function getChapters(book) {
  return book.acts.flatMap(act => act.chapters);
}

function getScenes(book, isUnsorted) {
  return getChapters(book)
    .filter(chapter => Boolean(chapter.isUnsorted) === isUnsorted)
    .flatMap(chapter => chapter.scenes);
}

/** The book.json in a copied directory still lists the files of the original. */
function listsOwnFiles({path, data}) {
  const directoryKey = getPathKey(getParentPath(path));
  return getChapters(data).some(({scenes}) =>
    scenes.some(({filePath}) =>
      isInsideDirectory(getPathKey(filePath), directoryKey),
    ),
  );
}

/** Returns the records that have the id of another, original book. */
function findCopies(records) {
  return records.filter(record => {
    const twins = records.filter(({data}) => data.id === record.data.id);
    return (
      twins.length > 1 && record !== (twins.find(listsOwnFiles) ?? twins[0])
    );
  });
}

/**
 * Takes scenes out of "Unsorted" that a chapter of another book lists. They
 * were adopted while that book's file was absent.
 */
function removeReclaimedScenes(book, otherBooks) {
  const unsortedIds = getIds(getScenes(book, true));
  if (unsortedIds.length === 0) {
    return book;
  }
  const sortedIds = new Set(
    otherBooks.flatMap(other => getIds(getScenes(other, false))),
  );
  const reclaimedIds = unsortedIds.filter(id => sortedIds.has(id));
  return reclaimedIds.length > 0 ? removeNodes(book, reclaimedIds) : book;
}

/** Makes ids unique across the book `records`, and gives each book an act. */
export function repairBooks(records) {
  const copies = findCopies(records);
  const originals = records.filter(record => !copies.includes(record));
  const seenIds = new Set();
  for (const record of [...originals, ...copies]) {
    let data = copies.includes(record)
      ? {...record.data, id: createId()}
      : record.data;
    const otherBooks = originals
      .filter(other => other !== record)
      .map(other => other.data);
    data = removeDuplicateNodes(
      removeReclaimedScenes(data, otherBooks),
      seenIds,
    );
    if (data.acts.length === 0) {
      data = {...data, acts: [createFirstAct()]};
    }
    if (data !== record.data) {
      record.update(() => data);
    }
  }
}
