import {observer} from 'mobx-react';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {buildOutlineRows, listOutlineDropTargets} from '../../domain/outline';
import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {GripIcon} from '../reorder/grip_icon';
import {ReorderableList} from '../reorder/reorderable_list';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {AddRow} from './add_row';
import {ActRow, ChapterRow, SceneRow} from './outline_rows';

const NODE_ROWS = {act: ActRow, chapter: ChapterRow, scene: SceneRow};

const getRowKey = row => row.key;
const getRowType = row => `${row.type}/${row.kind}`;

function HandleHint() {
  const {t} = useTranslation();
  return (
    <View style={styles.hint}>
      <Icon icon={GripIcon} size={SIZES.iconSmall} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.hintText}>
        {t('manuscript.handleHint')}
      </AppText>
    </View>
  );
}

// A new or restored act or chapter may be far below the viewport, or inside a
// collapsed act. Returns the ref for the list.
function useRevealNewNode(book, rows, toggleNode) {
  const listRef = useRef(null);
  const knownIdsRef = useRef(null);
  useEffect(() => {
    const knownIds = knownIdsRef.current;
    const nodes = [...book.acts, ...book.chapters];
    const newNode = knownIds && nodes.find(node => !knownIds.has(node.id));
    const index = rows.findIndex(row => row.key === newNode?.id);
    if (newNode && index < 0) {
      toggleNode(newNode.act.id);
      return;
    }
    knownIdsRef.current = new Set(nodes.map(node => node.id));
    if (newNode && index >= listRef.current.computeVisibleIndices().endIndex) {
      listRef.current.scrollToIndex({index, viewPosition: 0.5, animated: true});
    }
  }, [book, rows, toggleNode]);
  return listRef;
}

/** The act → chapter → scene tree of `book`, below `header`. */
export const Outline = observer(function Outline({book, header}) {
  const runAction = useRunAction();
  const {manuscript} = useStore().project;
  const [collapsedIds, setCollapsedIds] = useState(() => new Set());
  const rows = buildOutlineRows(book, collapsedIds);

  const toggleNode = useCallback(id => {
    setCollapsedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      return ids;
    });
  }, []);

  const listRef = useRevealNewNode(book, rows, toggleNode);

  const renderRow = useCallback(
    ({item: {type, kind, node, parent, isCollapsed}, index}) => {
      if (type === 'add') {
        return <AddRow kind={kind} parent={parent} />;
      }
      const NodeRow = NODE_ROWS[kind];
      return (
        <NodeRow
          node={node}
          parent={parent}
          rowIndex={index}
          isCollapsed={isCollapsed}
          onToggle={toggleNode}
        />
      );
    },
    [toggleNode],
  );

  return (
    <ReorderableList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      getDropTargets={row => listOutlineDropTargets(rows, row)}
      onDrop={(row, {parent, index}) =>
        runAction(() => manuscript.moveNode(row.node.id, parent.id, index))
      }
      ListHeaderComponent={header}
      ListFooterComponent={HandleHint}
    />
  );
});

const styles = StyleSheet.create({
  hint: {
    paddingTop: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  hintText: {flexShrink: 1},
});
