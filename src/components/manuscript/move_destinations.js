import {i18n} from '../../locales';
import {formatCount} from '../formatting';
import {formatNodeLabel} from './node_labels';

function createOption(parent, unit) {
  return {
    value: parent,
    label: formatNodeLabel(parent),
    detail: formatCount(unit, parent[unit].length),
    section: parent.kind === 'book' ? undefined : formatNodeLabel(parent.book),
  };
}

function listSceneDestinations(book) {
  if (book.chapters.length === 0) {
    return [
      {
        value: book.acts[0],
        label: i18n.t('create.chapter'),
        section: formatNodeLabel(book),
      },
    ];
  }
  return book.chapters.map(chapter => createOption(chapter, 'scenes'));
}

/**
 * Returns the options of "Move to…" for `node`, in every book. Each value is
 * the new parent, or an act where a scene first needs a new chapter.
 */
export function listMoveDestinations(node, books) {
  switch (node.kind) {
    case 'scene':
      return books.flatMap(listSceneDestinations);
    case 'chapter':
      return books.flatMap(book =>
        book.acts.map(act => createOption(act, 'chapters')),
      );
    default:
      return books.map(book => createOption(book, 'acts'));
  }
}
