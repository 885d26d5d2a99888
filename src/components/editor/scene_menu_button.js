import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {useInThisSceneSheet} from '../codex/in_this_scene_sheet';
import {IconButton} from '../controls/icon_button';
import {useCreateFlows} from '../manuscript/use_create_flows';
import {formatSceneLocation} from '../manuscript/node_labels';
import {useSheets} from '../sheets/sheet_context';

function toMenuAction({label, icon, run, isAvailable}, detail) {
  return {label, icon, detail, onPress: run, isDisabled: !isAvailable()};
}

/** The header's menu of what the toolbar does not show, for the active `scene`. */
export function SceneMenuButton({session, actions, scene}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {createScene} = useCreateFlows();
  const showInThisScene = useInThisSceneSheet();

  function formatItemCount(kind, items = []) {
    const count = items.length;
    return count > 0 ? t(`editor.${kind}.count`, {count}) : undefined;
  }

  function createNextScene() {
    const {chapter} = scene;
    const index = chapter.scenes.findIndex(({id}) => id === scene.id) + 1;
    return createScene({chapter, index});
  }

  function showMenu() {
    const {buffer} = session;
    sheets.showMenu({
      title: scene.title,
      subtitle: formatSceneLocation(scene),
      actions: [
        toMenuAction(actions.find),
        toMenuAction(
          actions.showComments,
          formatItemCount('comment', buffer?.comments.items),
        ),
        toMenuAction(
          actions.showFootnotes,
          formatItemCount('footnote', buffer?.footnotes.items),
        ),
        {
          label: t('world.inThisScene.title'),
          icon: Users,
          onPress: () => showInThisScene(scene.id),
        },
        toMenuAction(actions.showSceneDetails),
        toMenuAction(actions.saveVersion),
        toMenuAction(actions.showHistory),
        toMenuAction(actions.previousScene, scene.previousScene?.title),
        toMenuAction(actions.nextScene, scene.nextScene?.title),
        {
          label: t('editor.actions.newScene'),
          icon: FilePlus,
          onPress: createNextScene,
        },
      ],
    });
  }

  return (
    <IconButton
      icon={Ellipsis}
      label={t('editor.menu')}
      isDisabled={!scene}
      onPress={showMenu}
    />
  );
}
