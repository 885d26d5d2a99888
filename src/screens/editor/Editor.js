import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ProjectGate, useStore} from '../../components';
import {useCommands} from '../../components/commands/use_commands';
import {EditorFrame} from '../../components/editor/editor_frame';
import {SceneHeader} from '../../components/editor/scene_header';
import {ScenePanes} from '../../components/editor/scene_panes';
import {useSceneActions} from '../../components/editor/use_scene_actions';
import {createSceneSession} from '../../stores/editor/editor_sessions';

const TOOLBAR_ACTION_IDS = [
  'bold',
  'italic',
  'underline',
  'addComment',
  'addFootnote',
  'toggleFocus',
  'toggleSplit',
  'showHistory',
];

/** Returns the screen's session, and keeps it and the route on the same scene. */
function useRouteSession(navigation, params) {
  const {project} = useStore();
  const [session] = useState(() => createSceneSession(project, params));
  const shownParamsRef = useRef(params);

  useEffect(() => {
    if (shownParamsRef.current !== params) {
      shownParamsRef.current = params;
      session.show({...params, documentId: params.sceneId});
    }
  }, [params, session]);

  useEffect(
    () =>
      reaction(
        () => session.activePane.documentId,
        sceneId => navigation.replaceParams({sceneId}),
      ),
    [navigation, session],
  );
  return session;
}

const SceneEditor = observer(function SceneEditor({navigation, params}) {
  const {manuscript} = useStore().project;
  const session = useRouteSession(navigation, params);
  const actions = useSceneActions(session);
  const scene = manuscript.getScene(session.activePane.documentId);
  useCommands(Object.values(actions), {sceneId: scene?.id});

  return (
    <EditorFrame
      session={session}
      actions={actions}
      toolbarActionIds={TOOLBAR_ACTION_IDS}
      header={
        <SceneHeader session={session} actions={actions} scene={scene} />
      }>
      <ScenePanes session={session} />
    </EditorFrame>
  );
});

/**
 * Route params: `{sceneId, selection, shouldFocus}`. With `shouldFocus` the caret
 * goes to `selection`; without, that range is highlighted and no keyboard appears.
 */
export function Editor({navigation, route}) {
  const {t} = useTranslation();
  return (
    <ProjectGate title={t('editor.title')}>
      <SceneEditor navigation={navigation} params={route.params} />
    </ProjectGate>
  );
}
