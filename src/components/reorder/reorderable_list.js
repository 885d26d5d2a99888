import {
  createContext,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {createThemedStyles, OPACITY, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {ScreenList} from '../layout/screen_content';
import {useContentMargin} from '../layout/use_content_margin';
import {DragSession, getFlatDropTargets} from './drag_session';
import {GripIcon} from './grip_icon';

const INDICATOR_HEIGHT = 3;

/** Connects each DragHandle to its list. */
export const ReorderContext = createContext(null);

function DragOverlay({label, pointerY, gapY}) {
  const styles = useStyles();
  const margin = useContentMargin();
  const previewStyle = useAnimatedStyle(
    () => ({
      transform: [{translateY: pointerY.value - SIZES.touchTarget / 2}],
    }),
    [pointerY],
  );
  const indicatorStyle = useAnimatedStyle(
    () => ({
      opacity: gapY.value === null ? 0 : 1,
      transform: [{translateY: (gapY.value ?? 0) - INDICATOR_HEIGHT / 2}],
    }),
    [gapY],
  );
  return (
    <View aria-hidden style={[styles.overlay, {left: margin, right: margin}]}>
      <Animated.View style={[styles.indicator, indicatorStyle]} />
      <Animated.View style={[styles.preview, previewStyle]}>
        <AppText variant="bodyMedium" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <Icon icon={GripIcon} size={SIZES.iconMedium} color="accent" />
      </Animated.View>
    </View>
  );
}

/**
 * A ScreenList whose rows reorder by their DragHandle, scrolling at the edges.
 * Put the rest of the screen in `ListHeaderComponent` and `ListFooterComponent`.
 *
 * `onDrop(item, target)` runs after a move; `target.index` is the item's final
 * index. A tree passes `getDropTargets(item)`, which returns the positions that
 * would move `item`, ascending by `gapIndex` (the row that the gap precedes).
 */
export function ReorderableList({
  ref,
  data,
  renderItem,
  getDropTargets,
  onDrop,
  ...listProps
}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const sessionRef = useRef(null);
  const propsRef = useRef(null);
  const [draggedRow, setDraggedRow] = useState(null);
  const pointerY = useSharedValue(0);
  const gapY = useSharedValue(null);

  useEffect(() => {
    propsRef.current = {data, getDropTargets, onDrop};
  });
  useImperativeHandle(ref, () => listRef.current);
  useEffect(() => () => sessionRef.current?.stop(), []);

  const controller = useMemo(() => {
    function getMoves(rowIndex) {
      const props = propsRef.current;
      const item = props.data[rowIndex];
      return {
        targets:
          props.getDropTargets?.(item) ??
          getFlatDropTargets(rowIndex, props.data.length),
        moveTo: target => props.onDrop(item, target),
      };
    }

    function startDrag(rowIndex, label) {
      const {targets, moveTo} = getMoves(rowIndex);
      sessionRef.current?.stop();
      const session = new DragSession({
        list: listRef.current,
        rowIndex,
        targets,
        onChange(position) {
          pointerY.set(position.pointerY);
          gapY.set(position.gapY);
        },
      });
      sessionRef.current = session;
      setDraggedRow({rowIndex, label});
      return {
        move: translationY => session.move(translationY),
        end(shouldDrop) {
          session.stop();
          setDraggedRow(null);
          if (shouldDrop && session.target) {
            moveTo(session.target);
          }
        },
      };
    }

    return {getMoves, startDrag};
  }, [gapY, pointerY]);

  const renderRow = useCallback(
    info => (
      <View style={info.index === draggedRow?.rowIndex && styles.dragged}>
        {renderItem(info)}
      </View>
    ),
    [draggedRow, renderItem, styles],
  );

  return (
    <ReorderContext value={controller}>
      <View style={styles.container}>
        <ScreenList
          ref={listRef}
          data={data}
          renderItem={renderRow}
          {...listProps}
        />
        {draggedRow && (
          <DragOverlay
            label={draggedRow.label}
            pointerY={pointerY}
            gapY={gapY}
          />
        )}
      </View>
    </ReorderContext>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {flex: 1, overflow: 'hidden'},
  overlay: {position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none'},
  indicator: {
    height: INDICATOR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  preview: {
    position: 'absolute',
    right: 0,
    width: '70%',
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  label: {flexGrow: 1, flexShrink: 1},
  dragged: {opacity: OPACITY.disabled},
}));
