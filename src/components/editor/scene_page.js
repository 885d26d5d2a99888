import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../feedback/empty_state';
import {navigateTo} from '../navigation';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {Page} from './page';
import {SceneBanner} from './scene_banner';

/** The state of a scene that was deleted, or whose file disappeared. */
const AbsentScene = observer(function AbsentScene({sceneId, rescanAction}) {
  const {t} = useTranslation();
  const {trash} = useStore().project;
  const runAction = useRunAction();
  const item = trash.items.find(({id}) => id === sceneId);
  const restoreScene = () => runAction(() => trash.restoreItem(sceneId));

  if (item?.isMissing) {
    return (
      <EmptyState
        icon={FileQuestionMark}
        title={t('editor.states.missingTitle')}
        message={t('editor.states.missingMessage')}
        action={{
          label: t('editor.states.restoreNewest'),
          onPress: restoreScene,
        }}
        secondaryAction={rescanAction}
      />
    );
  }
  // A scene that went with its chapter, act or book has no item of its own.
  const action = item
    ? {label: t('common.restore'), onPress: restoreScene}
    : {
        label: t('editor.states.showDeleted'),
        onPress: () => navigateTo('RecentlyDeleted'),
      };
  return (
    <EmptyState
      icon={Trash2}
      title={t('editor.states.deletedTitle')}
      message={t('editor.states.deletedMessage')}
      action={action}
    />
  );
});

/** The page of a scene, with its warning, or the reason that it cannot be shown. */
export const ScenePage = observer(function ScenePage({session, pane}) {
  const {t} = useTranslation();
  const store = useStore();
  const runAction = useRunAction();
  const scene = store.project.manuscript.getScene(pane.documentId);

  async function rescanAndRetry() {
    await store.rescan();
    await pane.load();
  }
  const rescanAction = {
    label: t('editor.states.rescan'),
    onPress: () => runAction(rescanAndRetry),
  };

  if (!scene) {
    return (
      <AbsentScene sceneId={pane.documentId} rescanAction={rescanAction} />
    );
  }
  if (scene.isReadOnly && !pane.document?.hasUnsavedText) {
    const {code, params} = scene.warning;
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('editor.states.readOnlyTitle')}
        message={`${t(`warnings.${code}.cause`, params)} ${t(`warnings.${code}.remedy`, params)}`}
        action={rescanAction}
      />
    );
  }
  return (
    <>
      {!session.isFocusMode && (
        <SceneBanner
          scene={scene}
          document={pane.document}
          isSplit={session.isSplit}
        />
      )}
      <Page
        session={session}
        pane={pane}
        accessibilityLabel={t('editor.pageLabel', {title: scene.title})}
        placeholder={t('editor.placeholder')}
        failureAction={rescanAction}
      />
    </>
  );
});
