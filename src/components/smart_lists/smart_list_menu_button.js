import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../controls/icon_button';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';

/** Opens the menu that renames or deletes `list`. */
export function SmartListMenuButton({list}) {
  const {t} = useTranslation();
  const {smartLists} = useStore().project.plan;
  const sheets = useSheets();

  function renameList() {
    return sheets.prompt({
      title: t('smartLists.renameTitle'),
      initialValue: list.name,
      onSubmit: name => smartLists.rename(list.id, name),
    });
  }

  async function deleteList() {
    const isConfirmed = await sheets.confirm({
      title: t('plan.deleteTitle', {name: list.name}),
      message: t('smartLists.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      smartLists.remove(list.id);
    }
  }

  function showMenu() {
    sheets.showMenu({
      title: list.name,
      actions: [
        {label: t('common.rename'), icon: Pencil, onPress: renameList},
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: deleteList,
        },
      ],
    });
  }

  return (
    <IconButton
      icon={Ellipsis}
      color="textSecondary"
      label={t('common.moreFor', {name: list.name})}
      onPress={showMenu}
    />
  );
}
