import {useMemo} from 'react';

import {i18n} from '../../locales';
import {SwatchSheet} from '../forms/swatch_sheet';
import {joinDetails} from '../formatting';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {buildDeletionMessage} from './deletion_message';
import {listMoveDestinations} from './move_destinations';
import {formatNodeLabel, formatOrdinal} from './node_labels';
import {SceneDetailsSheet} from './scene_details_sheet';

function buildNodeActions(store, sheets, runAction) {
  function openSceneDetails(scene) {
    return sheets.open(SceneDetailsSheet, {sceneId: scene.id});
  }

  function renameNode(node) {
    return sheets.prompt({
      title: i18n.t(`nodeActions.renameTitle.${node.kind}`),
      label: i18n.t('common.title'),
      initialValue: node.title,
      onSubmit: title => store.project.manuscript.renameNode(node.id, title),
    });
  }

  async function recolorNode(node) {
    const color = await sheets.open(SwatchSheet, {
      title: i18n.t('common.color'),
      subtitle: node.title,
      value: node.color,
    });
    const method = node.kind === 'book' ? 'updateBook' : 'updateChapter';
    if (color) {
      store.project.manuscript[method](node.id, {color});
    }
  }

  async function chooseDestination(node) {
    const {manuscript} = store.project;
    const destination = await sheets.pickOption({
      title: i18n.t('nodeActions.moveTo'),
      subtitle: node.title,
      options: listMoveDestinations(node, manuscript.books),
      selectedValue: node.parent,
    });
    if (!destination || destination.id === node.parent.id) {
      return;
    }
    const needsChapter = node.kind === 'scene' && destination.kind === 'act';
    const parent = needsChapter
      ? manuscript.addChapter(destination.id, formatOrdinal('chapter', 1))
      : destination;
    const needsBookTitle =
      parent.kind !== 'book' && parent.book.id !== node.book.id;
    manuscript.moveNode(node.id, parent.id);
    store.notices.show({
      message: i18n.t('nodeActions.moved', {
        destination: joinDetails(
          needsBookTitle && parent.book.title,
          formatNodeLabel(parent),
        ),
      }),
    });
  }

  async function deleteNode(node, {onConfirm} = {}) {
    const {manuscript, trash} = store.project;
    const {id, title} = node;
    manuscript.assertRemovable(node);
    const isConfirmed = await sheets.confirm({
      title: i18n.t('deletion.title', {name: title}),
      message: buildDeletionMessage(node, trash.getAnchoredChanges(id)),
      confirmLabel: i18n.t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    onConfirm?.();
    await trash.deleteNode(id);
    store.notices.show({
      message: i18n.t('deletion.done'),
      action: {
        label: i18n.t('common.undo'),
        onPress: () => runAction(() => store.project?.trash.restoreItem(id)),
      },
    });
  }

  return {
    openSceneDetails,
    renameNode,
    recolorNode,
    chooseDestination,
    deleteNode,
  };
}

/**
 * Returns the flows that act on a manuscript node. They may throw an AppError,
 * so call them from a menu action or through `useRunAction`.
 *
 * - `openSceneDetails(scene)`, `renameNode(node)`, `recolorNode(bookOrChapter)`
 * - `chooseDestination(node)` is "Move to…"
 * - `deleteNode(node, {onConfirm})` asks first; `onConfirm` runs just before deleting.
 */
export function useNodeActions() {
  const store = useStore();
  const sheets = useSheets();
  const runAction = useRunAction();
  return useMemo(
    () => buildNodeActions(store, sheets, runAction),
    [store, sheets, runAction],
  );
}
