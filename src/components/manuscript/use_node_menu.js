import FolderInput from 'lucide-react-native/icons/folder-input';
import Info from 'lucide-react-native/icons/info';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import {i18n} from '../../locales';
import {LONG_SCENE_WORD_COUNT} from '../../stores/transfer/SceneDivision';
import {formatCount} from '../formatting';
import {navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useDivideFlow} from '../transfer/use_divide_flow';
import {useExportFlow} from '../transfer/use_export_flow';
import {formatNodeLabel} from './node_labels';
import {useCreateFlows} from './use_create_flows';
import {useNodeActions} from './use_node_actions';

function createAction(key, icon, onPress) {
  return {label: i18n.t(key), icon, onPress};
}

/** Returns `showNodeMenu(node, moveActions)`, the menu of a book, act, chapter or scene. */
export function useNodeMenu() {
  const sheets = useSheets();
  const nodeActions = useNodeActions();
  const {createChapter, createScene} = useCreateFlows();
  const {openExport} = useExportFlow();
  const divideScene = useDivideFlow();

  function listKindActions(node) {
    const recolor = createAction('common.color', Palette, () =>
      nodeActions.recolorNode(node),
    );
    switch (node.kind) {
      case 'book':
        return [
          recolor,
          createAction('export.openBook', Share, () =>
            openExport({bookId: node.id}),
          ),
        ];
      case 'act':
        return [
          createAction('create.addChapter', Plus, () => createChapter(node)),
        ];
      case 'chapter':
        return [
          recolor,
          createAction('create.addScene', Plus, () =>
            createScene({chapter: node}),
          ),
          createAction('export.openChapter', Share, () =>
            openExport({bookId: node.book.id, chapterIds: [node.id]}),
          ),
        ];
      default:
        return [
          createAction('sceneDetails.title', Info, () =>
            nodeActions.openSceneDetails(node),
          ),
          createAction('nodeActions.history', RotateCcwClock, () =>
            navigateTo('History', {sceneId: node.id}),
          ),
          createAction('nodeActions.addSceneBelow', Plus, () =>
            createScene({
              chapter: node.chapter,
              index: node.order + 1,
            }),
          ),
          node.wordCount > LONG_SCENE_WORD_COUNT &&
            createAction('divide.title', Scissors, () => divideScene(node.id)),
        ];
    }
  }

  return function showNodeMenu(node, moveActions) {
    const canChangeParent =
      node.kind !== 'book' &&
      (node.kind !== 'act' || node.book.acts.length > 1);
    return sheets.showMenu({
      title: formatNodeLabel(node),
      subtitle: formatCount('words', node.wordCount),
      actions: [
        createAction('common.rename', Pencil, () =>
          nodeActions.renameNode(node),
        ),
        ...listKindActions(node),
        ...moveActions,
        canChangeParent &&
          createAction('nodeActions.moveTo', FolderInput, () =>
            nodeActions.chooseDestination(node),
          ),
        {
          ...createAction('common.delete', Trash, () =>
            nodeActions.deleteNode(node),
          ),
          isDestructive: true,
        },
      ],
    });
  };
}
