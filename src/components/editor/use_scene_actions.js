import Rows2 from 'lucide-react-native/icons/rows-2';
import Columns2 from 'lucide-react-native/icons/columns-2';
import {useMemo} from 'react';

import {i18n} from '../../locales';
import {useSaveVersion} from '../history/use_save_version';
import {useNodeActions} from '../manuscript/use_node_actions';
import {navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {CommentListSheet} from './comment_list_sheet';
import {NewCommentSheet} from './comment_sheet';
import {pickScene} from './pick_scene';
import {createTextActions, defineActions} from './text_actions';
import {useEditorLayout} from './use_editor_layout';

function createSceneActions({
  session,
  project,
  notices,
  sheets,
  saveVersion,
  nodeActions,
  isWide,
}) {
  const getScene = () =>
    project.manuscript.getScene(session.activePane.documentId);
  const hasScene = () => Boolean(getScene());
  const canEdit = () => session.canEdit;

  function addComment() {
    const {buffer} = session;
    const target = buffer.comments.getTarget();
    if (target) {
      sheets.open(NewCommentSheet, {buffer, target});
    } else {
      notices.show({message: i18n.t('editor.comment.noTarget')});
    }
  }

  async function toggleSplit() {
    if (session.isSplit) {
      session.closePane(
        session.panes.find(pane => pane !== session.activePane),
      );
      return;
    }
    const sceneId = await pickScene(sheets, project, {
      title: i18n.t('editor.split.pickTitle'),
      currentSceneId: session.activePane.documentId,
    });
    if (sceneId) {
      session.split(sceneId);
    }
  }

  const createStepHandler = propertyName => ({
    isAvailable: () => Boolean(getScene()?.[propertyName]),
    run: () => session.show({documentId: getScene()[propertyName].id}),
  });

  return defineActions({
    addComment: {isAvailable: canEdit, run: addComment},
    showComments: {
      isAvailable: canEdit,
      run: () => sheets.open(CommentListSheet, {buffer: session.buffer}),
    },
    toggleSplit: {
      icon: isWide ? Columns2 : Rows2,
      isAvailable: () => hasScene() || session.isSplit,
      isActive: () => session.isSplit,
      run: toggleSplit,
    },
    saveVersion: {isAvailable: canEdit, run: () => saveVersion(getScene().id)},
    showHistory: {
      isAvailable: hasScene,
      run: () => navigateTo('History', {sceneId: getScene().id}),
    },
    showSceneDetails: {
      isAvailable: hasScene,
      run: () => nodeActions.openSceneDetails(getScene()),
    },
    previousScene: createStepHandler('previousScene'),
    nextScene: createStepHandler('nextScene'),
  });
}

/** Returns the text actions, and those that need a scene, by command id. */
export function useSceneActions(session) {
  const {project, notices} = useStore();
  const sheets = useSheets();
  const saveVersion = useSaveVersion();
  const nodeActions = useNodeActions();
  const {isWide} = useEditorLayout();
  return useMemo(
    () => ({
      ...createTextActions({session, sheets, notices}),
      ...createSceneActions({
        session,
        project,
        notices,
        sheets,
        saveVersion,
        nodeActions,
        isWide,
      }),
    }),
    [isWide, nodeActions, notices, project, saveVersion, session, sheets],
  );
}
