import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {formatOrdinal} from '../manuscript/node_labels';
import {EditorHeader} from './editor_header';
import {SceneMenuButton} from './scene_menu_button';

function formatChapter(chapter) {
  return chapter.isUnsorted
    ? chapter.title
    : formatOrdinal('chapter', chapter.number);
}

/** The header for the active `scene`, which is undefined once it is gone. */
export const SceneHeader = observer(function SceneHeader({
  session,
  actions,
  scene,
}) {
  const {t} = useTranslation();
  return (
    <EditorHeader
      session={session}
      actions={actions}
      title={scene?.title ?? t('editor.states.goneTitle')}
      location={scene && formatChapter(scene.chapter)}>
      <SceneMenuButton session={session} actions={actions} scene={scene} />
    </EditorHeader>
  );
});
