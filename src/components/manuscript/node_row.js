import {observer} from 'mobx-react';

import {Row} from '../cells/row';
import {DragHandle} from '../reorder/drag_handle';
import {useMoveActions} from '../reorder/use_move_actions';
import {useNodeMenu} from './use_node_menu';

/**
 * The Row of `node` in a ReorderableList. Its handle and a long press open the
 * node's menu. `accessory` precedes the handle.
 */
export const NodeRow = observer(function NodeRow({
  node,
  rowIndex,
  accessory,
  ...rowProps
}) {
  const showNodeMenu = useNodeMenu();
  const getMoveActions = useMoveActions(rowIndex);
  const showMenu = () => showNodeMenu(node, getMoveActions());
  return (
    <Row
      onLongPress={showMenu}
      accessory={
        <>
          {accessory}
          <DragHandle
            rowIndex={rowIndex}
            label={node.title}
            onPress={showMenu}
          />
        </>
      }
      {...rowProps}
    />
  );
});
