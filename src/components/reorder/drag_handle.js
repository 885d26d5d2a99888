import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useContext, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {i18n} from '../../locales';
import {SIZES} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {useSheets} from '../sheets/sheet_context';
import {ReorderContext} from './reorderable_list';
import {MOVE_ACTIONS, useMoveActions} from './use_move_actions';

// Below the touch slop of both platforms' scroll views, so the drag wins.
const MIN_DRAG_DISTANCE = 4;

/**
 * The grip of the row at `rowIndex` of a ReorderableList, named "More for
 * `label`". A drag reorders. A tap calls `onPress(moveActions)`, which should
 * show a menu that includes them; by default the menu holds only them.
 */
export function DragHandle({rowIndex, label, onPress}) {
  const sheets = useSheets();
  const controller = useContext(ReorderContext);
  const getMoveActions = useMoveActions(rowIndex);
  const gestureRef = useRef({originY: 0, drag: null, hasDragged: false});

  function endDrag(shouldDrop) {
    gestureRef.current.drag?.end(shouldDrop);
    gestureRef.current.drag = null;
  }

  // The list recycles this view while it scrolls, so only absolute
  // coordinates are meaningful.
  const panConfig = {
    disableReanimated: true,
    minDistance: MIN_DRAG_DISTANCE,
    onBegin: ({absoluteY}) => {
      gestureRef.current = {originY: absoluteY, drag: null, hasDragged: false};
    },
    onActivate: () => {
      gestureRef.current.drag = controller.startDrag(rowIndex, label);
      gestureRef.current.hasDragged = true;
    },
    onUpdate: ({absoluteY}) =>
      gestureRef.current.drag?.move(absoluteY - gestureRef.current.originY),
    onDeactivate: ({canceled}) => endDrag(!canceled),
  };
  const panGesture = usePanGesture(panConfig);

  useEffect(() => () => endDrag(false), []);

  function handlePress() {
    if (gestureRef.current.hasDragged) {
      gestureRef.current.hasDragged = false;
    } else if (onPress) {
      onPress(getMoveActions());
    } else {
      sheets.showMenu({title: label, actions: getMoveActions()});
    }
  }

  function handleAccessibilityAction({nativeEvent}) {
    getMoveActions()
      .find(action => action.name === nativeEvent.actionName)
      ?.onPress();
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false}>
        <IconButton
          icon={GripVertical}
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
