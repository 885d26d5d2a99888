import {i18n} from '../../locales';
import {formatCount} from '../formatting';
import {formatNodeLabel} from './node_labels';

function createOption(parent, unit, section) {
  return {
    value: parent,
    label: formatNodeLabel(parent),
    detail: formatCount(unit, parent[unit].length),
    section,
  };
}

function listSceneDestinations(book) {
  const section = formatNodeLabel(book);
  if (book.chapters.length === 0) {
    return [{value: book.acts[0], label: i18n.t('create.chapter'), section}];
  }
  return book.chapters.map(chapter => createOption(chapter, 'scenes', section));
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
        book.acts.map(act =>
          createOption(act, 'chapters', formatNodeLabel(book)),
        ),
      );
    default:
      return books.map(book => createOption(book, 'acts'));
  }
}
