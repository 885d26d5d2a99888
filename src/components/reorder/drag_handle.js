import {useContext} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {i18n} from '../../locales';
import {SIZES} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {useSheets} from '../sheets/sheet_context';
import {useDragGesture} from '../use_drag_gesture';
import {GripIcon} from './grip_icon';
import {ReorderContext} from './reorderable_list';
import {MOVE_ACTIONS, useMoveActions} from './use_move_actions';

/**
 * The grip of the row at `rowIndex` of a ReorderableList, named "More for
 * `label`". A drag reorders. A tap calls `onPress(moveActions)`, which should
 * show a menu that includes them; by default the menu holds only them.
 */
export function DragHandle({rowIndex, label, onPress}) {
  const sheets = useSheets();
  const controller = useContext(ReorderContext);
  const getMoveActions = useMoveActions(rowIndex);

  const {gesture, handlePress} = useDragGesture({
    startDrag(origin) {
      const drag = controller.startDrag(rowIndex, label);
      return {move: ({y}) => drag.move(y - origin.y), end: drag.end};
    },
    onPress: () =>
      onPress
        ? onPress(getMoveActions())
        : sheets.showMenu({title: label, actions: getMoveActions()}),
  });

  function handleAccessibilityAction({nativeEvent}) {
    getMoveActions()
      .find(action => action.name === nativeEvent.actionName)
      ?.onPress();
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <IconButton
          icon={GripIcon}
          size={SIZES.iconMedium}
          color="textSecondary"
          label={i18n.t('common.moreFor', {name: label})}
          onPress={handlePress}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        />
      </View>
    </GestureDetector>
  );
}
