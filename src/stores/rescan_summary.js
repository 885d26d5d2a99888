import {i18n} from '../locales';

const CHANGE_KINDS = [
  'added',
  'edited',
  'moved',
  'missing',
  'returned',
  'records',
];

/** Returns one sentence for the counts of a rescan, or null if nothing changed. */
export function describeRescan(counts) {
  const changes = CHANGE_KINDS.filter(kind => counts[kind] > 0).map(kind =>
    i18n.t(`storage.rescan.${kind}`, {count: counts[kind]}),
  );
  return changes.length > 0
    ? i18n.t('storage.rescan.summary', {changes: changes.join(', ')})
    : null;
}
