import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {formatDay, formatTime} from '../formatting';
import {navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {validateLabel} from './use_save_version';

/** Returns "Today, 09:20". */
export function formatSnapshotTime({createdAt}) {
  return `${formatDay(createdAt)}, ${formatTime(createdAt)}`;
}

/** Returns `relabel(snapshot)` and `restore(snapshot)` for the snapshots of a scene. */
export function useSnapshotActions(sceneId) {
  const {t} = useTranslation();
  const {project, notices} = useStore();
  const sheets = useSheets();
  const navigation = useNavigation();

  function relabel(snapshot) {
    return sheets.prompt({
      title: t(snapshot.label ? 'history.editLabel' : 'history.addLabel'),
      message: t('history.labelHelp'),
      label: t('history.labelField'),
      initialValue: snapshot.label ?? '',
      validate: validateLabel,
      onSubmit: text =>
        project.history.relabelSnapshot(sceneId, snapshot.id, text || null),
    });
  }

  /** Replaces History and Compare with the scene's editor. */
  function showScene() {
    const {routes} = navigation.getState();
    const popCount = routes[routes.length - 2].name === 'History' ? 2 : 1;
    navigation.dispatch(StackActions.pop(popCount));
    if (routes[routes.length - 1 - popCount].name !== 'Editor') {
      navigateTo('Editor', {sceneId});
    }
  }

  async function restore(snapshot) {
    await project.history.restoreSnapshot(sceneId, snapshot.id);
    notices.show({message: t('history.versionRestored'), tone: 'info'});
    if (navigation.isFocused()) {
      showScene();
    }
  }

  return {relabel, restore};
}
