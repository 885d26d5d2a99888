import {i18n} from '../../locales';
import {formatRelativeTime} from '../formatting';

/** Returns "Last exported yesterday", or that `project` has no exported copy. */
export function formatLastExported(project) {
  const {lastExportedAt} = project.projectRecord.data;
  return lastExportedAt
    ? i18n.t('export.lastExported', {
        time: formatRelativeTime(Date.parse(lastExportedAt)),
      })
    : i18n.t('export.neverExported');
}
