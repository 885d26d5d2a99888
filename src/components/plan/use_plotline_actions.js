import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useMemo} from 'react';

import {i18n} from '../../locales';
import {formatCount} from '../formatting';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {PlotlineSheet} from './plotline_sheet';

function buildPlotlineActions(plotlines, sheets) {
  async function createPlotline(bookId) {
    const number = plotlines.listForBook(bookId).length + 1;
    const fields = await sheets.open(PlotlineSheet, {
      title: i18n.t('plan.plotline.new'),
      confirmLabel: i18n.t('common.create'),
      initialValues: {
        name: i18n.t('plan.plotline.defaultName', {number}),
        color: plotlines.suggestColor(bookId),
      },
    });
    return fields && plotlines.add(bookId, fields);
  }

  async function editPlotline(plotline) {
    const fields = await sheets.open(PlotlineSheet, {
      title: i18n.t('plan.plotline.edit'),
      confirmLabel: i18n.t('common.save'),
      initialValues: plotline,
    });
    if (fields) {
      plotlines.update(plotline.id, fields);
    }
  }

  async function deletePlotline(plotline) {
    const isConfirmed = await sheets.confirm({
      title: i18n.t('plan.deleteTitle', {name: plotline.name}),
      message: i18n.t('plan.plotline.deleteMessage', {
        count: plotlines.countScenes(plotline),
      }),
      confirmLabel: i18n.t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      plotlines.remove(plotline.id);
    }
  }

  function listMoveActions({id, bookId}) {
    const siblings = plotlines.listForBook(bookId);
    const index = siblings.findIndex(plotline => plotline.id === id);
    const lastIndex = siblings.length - 1;
    const createAction = (key, icon, newIndex) => ({
      label: i18n.t(`plan.plotline.${key}`),
      icon,
      onPress: () => plotlines.move(id, newIndex),
    });
    return [
      index > 1 && createAction('moveFirst', ArrowLeftToLine, 0),
      index > 0 && createAction('moveLeft', ArrowLeft, index - 1),
      index < lastIndex && createAction('moveRight', ArrowRight, index + 1),
      index < lastIndex - 1 &&
        createAction('moveLast', ArrowRightToLine, lastIndex),
    ];
  }

  function showPlotlineMenu(plotline) {
    sheets.showMenu({
      title: plotline.name,
      subtitle: formatCount('scenes', plotlines.countScenes(plotline)),
      actions: [
        {
          label: i18n.t('plan.plotline.editAction'),
          icon: Pencil,
          onPress: () => editPlotline(plotline),
        },
        ...listMoveActions(plotline),
        {
          label: i18n.t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => deletePlotline(plotline),
        },
      ],
    });
  }

  return {createPlotline, showPlotlineMenu};
}

/**
 * Returns `createPlotline(bookId)`, which resolves with the new plotline or
 * undefined, and `showPlotlineMenu(plotline)`.
 */
export function usePlotlineActions() {
  const {plotlines} = useStore().project.plan;
  const sheets = useSheets();
  return useMemo(
    () => buildPlotlineActions(plotlines, sheets),
    [plotlines, sheets],
  );
}
