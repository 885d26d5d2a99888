import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';

import {ReorderContext} from './reorderable_list';

/**
 * Returns `getMoveActions()`: the menu actions "Move up" and "Move down" that
 * apply to the row at `rowIndex` of the enclosing ReorderableList.
 */
export function useMoveActions(rowIndex) {
  const {t} = useTranslation();
  const controller = useContext(ReorderContext);
  return function getMoveActions() {
    const {targets, moveTo} = controller.getMoves(rowIndex);
    const above = targets.filter(({gapIndex}) => gapIndex <= rowIndex).pop();
    const below = targets.find(({gapIndex}) => gapIndex > rowIndex);
    return [
      above && {
        name: 'moveUp',
        label: t('common.moveUp'),
        icon: ArrowUp,
        onPress: () => moveTo(above),
      },
      below && {
        name: 'moveDown',
        label: t('common.moveDown'),
        icon: ArrowDown,
        onPress: () => moveTo(below),
      },
    ].filter(Boolean);
  };
}
