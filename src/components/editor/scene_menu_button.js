import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {splitWords} from '../../editor/word_count';
import {useInThisSceneSheet} from '../codex/in_this_scene_sheet';
import {useCreateEntity} from '../codex/use_create_entity';
import {IconButton} from '../controls/icon_button';
import {formatSceneLocation} from '../manuscript/node_labels';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useDivideFlow} from '../transfer/use_divide_flow';

const MAX_NAME_WORD_COUNT = 5;

/** Returns the selected text if it is short enough to be a name, or else ''. */
function getSelectedName({text, selection}) {
  const words = splitWords(text.slice(selection.start, selection.end));
  return words.length <= MAX_NAME_WORD_COUNT ? words.join(' ') : '';
}

function toMenuAction({label, icon, run, isAvailable}, detail) {
  return {label, icon, detail, onPress: run, isDisabled: !isAvailable()};
}

/** The header's menu of what the toolbar does not show, for the active `scene`. */
export function SceneMenuButton({session, actions, scene}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {commands} = useStore();
  const showInThisScene = useInThisSceneSheet();
  const createEntity = useCreateEntity();
  const divideScene = useDivideFlow();

  function formatItemCount(kind, items = []) {
    const count = items.length;
    return count > 0 ? t(`editor.${kind}.count`, {count}) : undefined;
  }

  function showMenu() {
    const {buffer} = session;
    const name = buffer ? getSelectedName(buffer) : '';
    sheets.showMenu({
      title: scene.title,
      subtitle: formatSceneLocation(scene),
      actions: [
        name !== '' && {
          label: t('editor.actions.addToCodex'),
          detail: name,
          icon: UserPlus,
          onPress: () => createEntity(undefined, {name, shouldOpen: false}),
        },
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
          onPress: () => commands.run('newScene'),
        },
        {
          label: t('divide.title'),
          icon: Scissors,
          isDisabled: !session.canEdit,
          onPress: () => divideScene(scene.id),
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
