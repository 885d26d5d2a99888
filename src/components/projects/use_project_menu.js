import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';

/**
 * Returns `showProjectMenu(summary, extraActions)`, where `summary` is `{id,
 * name, bookCount, wordCount, errorCode}`.
 */
export function useProjectMenu() {
  const {t} = useTranslation();
  const {library, notices} = useStore();
  const sheets = useSheets();
  const runAction = useRunAction();

  function renameProject({id, name}) {
    return sheets.prompt({
      title: t('projects.renameTitle'),
      initialValue: name,
      onSubmit: newName => library.renameProject(id, newName),
    });
  }

  async function deleteProject({id, name, bookCount}) {
    const isConfirmed = await sheets.confirm({
      title: t('deletion.title', {name}),
      message: `${t('projects.deleteContents', {count: bookCount})} ${t('deletion.retention')}`,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await library.deleteProject(id);
      notices.show({
        message: t('deletion.done'),
        action: {
          label: t('common.undo'),
          onPress: () => runAction(() => library.restoreProject(id)),
        },
      });
    }
  }

  return function showProjectMenu(summary, extraActions = []) {
    return sheets.showMenu({
      title: summary.name,
      actions: [
        !summary.errorCode && {
          label: t('common.rename'),
          icon: Pencil,
          onPress: () => renameProject(summary),
        },
        ...extraActions,
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteProject(summary),
        },
      ],
    });
  };
}
