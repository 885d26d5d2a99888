import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Animated, View} from 'react-native';

import {createThemedStyles, SIZES, SPACING} from '../../../theme';
import {ScreenList} from '../../layout/screen_content';
import {useStore} from '../../store_context';
import {useRunAction} from '../../use_run_action';
import {useFirstFrameSlice} from '../use_first_frame_slice';
import {usePlotlineActions} from '../use_plotline_actions';
import {useScreenWidth} from '../../layout/use_screen_width';
import {layOutGrid, listMountedColumns} from './grid_layout';
import {ChapterRow, FixedColumn, HeaderRow, SceneRow} from './grid_rows';

const SCROLL_EVENT_INTERVAL_MS = 16;

const getId = node => node.id;
const getKind = node => node.kind;

// React Native's own Animated, because its native driver moves the fixed column
// in the same frame as the scroll, as it does for sticky headers.
function useHorizontalScroll(columnWidth) {
  const [scrollX] = useState(() => new Animated.Value(0));
  const [firstIndex, setFirstIndex] = useState(0);
  const onScroll = useMemo(
    () =>
      Animated.event([{nativeEvent: {contentOffset: {x: scrollX}}}], {
        useNativeDriver: true,
      }),
    [scrollX],
  );
  // A listener on the value also keeps its JavaScript copy current, which is
  // where a newly mounted row takes its first position from.
  useEffect(() => {
    const listenerId = scrollX.addListener(({value}) =>
      setFirstIndex(Math.floor(value / columnWidth)),
    );
    return () => scrollX.removeListener(listenerId);
  }, [columnWidth, scrollX]);
  return {scrollX, firstIndex, onScroll};
}

/** Returns a scroll view's `onContentSizeChange`, which reveals a new last column. */
function useRevealNewColumn(scrollViewRef, columnCount) {
  const previousCountRef = useRef(columnCount);
  useEffect(() => {
    previousCountRef.current = Math.min(previousCountRef.current, columnCount);
  }, [columnCount]);
  return () => {
    if (columnCount > previousCountRef.current) {
      scrollViewRef.current.scrollToEnd();
    }
    previousCountRef.current = columnCount;
  };
}

/**
 * The scenes of `book` against `plotlines`. The header row and the scene column
 * stay fixed, and only the rows and columns near the viewport are mounted.
 * `emptyState` stands beneath the header row while the book has no scene.
 */
export function PlotGrid({book, plotlines, emptyState}) {
  const styles = useStyles();
  const {plan} = useStore().project;
  const runAction = useRunAction();
  const {showPlotlineMenu} = usePlotlineActions();
  const screenWidth = useScreenWidth();
  const scrollViewRef = useRef(null);
  const revealNewColumn = useRevealNewColumn(scrollViewRef, plotlines.length);

  const layout = useMemo(
    () => layOutGrid(screenWidth, plotlines.length),
    [screenWidth, plotlines.length],
  );
  const {scrollX, firstIndex, onScroll} = useHorizontalScroll(
    layout.columnWidth,
  );
  const onToggle = useCallback(
    (sceneId, plotlineId) =>
      runAction(() => plan.plotlines.toggleScene(sceneId, plotlineId)),
    [plan, runAction],
  );
  const mountedPlotlines = useFirstFrameSlice(plotlines, layout.visibleCount);
  const grid = {
    ...layout,
    columns: listMountedColumns(mountedPlotlines, layout, firstIndex),
    scrollX,
    onToggle,
    onPressPlotline: showPlotlineMenu,
  };
  const nodes = useMemo(
    () =>
      book.chapters
        .filter(chapter => chapter.scenes.length > 0)
        .flatMap(chapter => [chapter, ...chapter.scenes]),
    [book],
  );

  const renderNode = ({item}) =>
    item.kind === 'chapter' ? (
      <ChapterRow grid={grid} chapter={item} />
    ) : (
      <SceneRow grid={grid} scene={item} />
    );

  return (
    <View
      style={[
        styles.frame,
        layout.viewportWidth < screenWidth && styles.inset,
      ]}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={onScroll}
        onContentSizeChange={revealNewColumn}
        style={{width: layout.viewportWidth}}>
        <View style={{width: layout.contentWidth}}>
          <HeaderRow grid={grid} plotlines={mountedPlotlines} />
          {nodes.length > 0 ? (
            <ScreenList
              contentContainerStyle={styles.rows}
              data={nodes}
              keyExtractor={getId}
              getItemType={getKind}
              renderItem={renderNode}
            />
          ) : (
            <FixedColumn
              grid={grid}
              width={layout.viewportWidth}
              style={styles.fill}>
              {emptyState}
            </FixedColumn>
          )}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    flex: 1,
    alignSelf: 'center',
    borderTopWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: {flex: 1},
  rows: {paddingBottom: SPACING.xl},
  inset: {borderLeftWidth: SIZES.border, borderRightWidth: SIZES.border},
}));
