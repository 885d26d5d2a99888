import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useContext} from 'react';

import {i18n} from '../../locales';
import {ReorderContext} from './reorderable_list';

const MOVE_UP = {name: 'moveUp', label: i18n.t('common.moveUp')};
const MOVE_DOWN = {name: 'moveDown', label: i18n.t('common.moveDown')};

/** Both moves, as `accessibilityActions`. */
export const MOVE_ACTIONS = [MOVE_UP, MOVE_DOWN];

/**
 * Returns `getMoveActions()`: the menu actions "Move up" and "Move down" that
 * apply to the row at `rowIndex` of the enclosing ReorderableList.
 */
export function useMoveActions(rowIndex) {
  const controller = useContext(ReorderContext);
  return function getMoveActions() {
    const {targets, moveTo} = controller.getMoves(rowIndex);
    const above = targets.filter(({gapIndex}) => gapIndex <= rowIndex).pop();
    const below = targets.find(({gapIndex}) => gapIndex > rowIndex);
    return [
      above && {...MOVE_UP, icon: ArrowUp, onPress: () => moveTo(above)},
      below && {...MOVE_DOWN, icon: ArrowDown, onPress: () => moveTo(below)},
    ].filter(Boolean);
  };
}
