import {i18n} from '../../locales';
import {formatCount} from '../formatting';

const MAX_LISTED_NAME_COUNT = 5;

function joinList(items) {
  return items.length === 1
    ? items[0]
    : i18n.t('deletion.list', {
        leading: items.slice(0, -1).join(', '),
        last: items[items.length - 1],
      });
}

function describeContents(node) {
  const counts = [
    ['chapters', node.chapters?.length],
    ['scenes', node.kind === 'scene' ? 0 : node.scenes.length],
    ['words', node.wordCount],
  ].filter(([, count]) => count > 0);
  if (counts.length === 0) {
    return null;
  }
  return i18n.t('deletion.contents', {
    contents: joinList(counts.map(([unit, count]) => formatCount(unit, count))),
  });
}

function describeChanges(anchoredChanges) {
  if (anchoredChanges.length === 0) {
    return null;
  }
  const names = [...new Set(anchoredChanges.map(({entity}) => entity.name))];
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  if (names.length > listedNames.length) {
    listedNames.push(
      i18n.t('deletion.others', {count: names.length - listedNames.length}),
    );
  }
  return i18n.t('deletion.changes', {
    count: anchoredChanges.length,
    names: joinList(listedNames),
  });
}

/** Says what is deleted along with `node`, and that it can be restored. */
export function buildDeletionMessage(node, anchoredChanges) {
  return [
    describeContents(node),
    describeChanges(anchoredChanges),
    i18n.t('deletion.retention'),
  ]
    .filter(Boolean)
    .join(' ');
}
