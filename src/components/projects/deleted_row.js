import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../app_text';
import {Row} from '../cells/row';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {formatCount, joinDetails} from '../formatting';
import {navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * An entry of Recently deleted: a trash item, or a project in the same shape.
 * A scene whose file went missing is restored from its history instead.
 */
export function DeletedRow({item, onRestore, onPurge}) {
  const {t} = useTranslation();
  const {notices} = useStore();
  const sheets = useSheets();
  const runAction = useRunAction();
  const {id, kind, title, location, wordCount, expiresAt, isMissing} = item;
  const dayCount = Math.max(Math.ceil((expiresAt - Date.now()) / DAY_MS), 1);

  async function restore() {
    await onRestore(id);
    notices.show({message: t('recentlyDeleted.restored', {name: title})});
  }

  async function purge() {
    const isConfirmed = await sheets.confirm({
      title: t('recentlyDeleted.purgeTitle', {name: title}),
      message: t(
        kind === 'entity'
          ? 'recentlyDeleted.purgeEntity'
          : 'recentlyDeleted.purgeText',
      ),
      confirmLabel: t('recentlyDeleted.purge'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onPurge(id);
    }
  }

  function showMenu() {
    sheets.showMenu({
      title,
      subtitle: location,
      actions: [
        {
          label: t('recentlyDeleted.purge'),
          icon: Trash,
          isDestructive: true,
          onPress: purge,
        },
      ],
    });
  }

  const actionKey = isMissing ? 'history' : 'restore';
  return (
    <Row
      title={title}
      subtitle={joinDetails(
        t(`recentlyDeleted.kinds.${kind}`),
        location,
        wordCount > 0 && formatCount('words', wordCount),
      )}
      accessory={
        <>
          <Button
            variant="plain"
            isCompact
            label={t(isMissing ? 'nodeActions.history' : 'common.restore')}
            accessibilityLabel={t(`recentlyDeleted.${actionKey}Label`, {
              name: title,
            })}
            onPress={() =>
              isMissing
                ? navigateTo('History', {sceneId: id})
                : runAction(restore)
            }
          />
          <IconButton
            icon={Ellipsis}
            color="textSecondary"
            label={t('common.moreFor', {name: title})}
            onPress={showMenu}
          />
        </>
      }>
      <AppText
        variant="caption"
        color={isMissing ? 'warning' : 'textSecondary'}>
        {joinDetails(
          isMissing && t('recentlyDeleted.missing'),
          t('recentlyDeleted.daysLeft', {count: dayCount}),
        )}
      </AppText>
    </Row>
  );
}
