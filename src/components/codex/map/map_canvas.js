import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useImperativeHandle, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, Defs, Pattern, Rect} from 'react-native-svg';

import {buildFrame} from '../../../domain/world/map_frame';
import {fitViewport, zoomViewport} from '../../../domain/world/map_geometry';
import {SPACING, useTheme} from '../../../theme';
import {Card} from '../../cells/card';
import {IconButton} from '../../controls/icon_button';
import {DraggedNode} from './dragged_node';
import {MapFrameView} from './map_frame_view';
import {useMapGestures} from './use_map_gestures';
import {useMapViewport} from './use_map_viewport';

const ZOOM_STEP = 1.6;
const REVEAL_SCALE = 0.7;
const GRID_SPACING = 22;

function DotGrid({size}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden {...size} style={styles.grid}>
      <Defs>
        <Pattern
          id="dots"
          width={GRID_SPACING}
          height={GRID_SPACING}
          patternUnits="userSpaceOnUse">
          <Circle
            cx={GRID_SPACING / 2}
            cy={GRID_SPACING / 2}
            r={1}
            fill={colors.border}
          />
        </Pattern>
      </Defs>
      <Rect {...size} fill="url(#dots)" />
    </Svg>
  );
}

/**
 * The pannable, zoomable map of `nodes` (`{id, name, entity, x, y}`) and
 * `edges`, which starts fitted to `size` less `bottomInset`. `onMove(entityId, point)` follows a
 * drag. `ref` gets `fit()` and `reveal(entityId)`.
 */
export function MapCanvas({
  ref,
  nodes,
  edges,
  size,
  bottomInset,
  selectedId,
  onSelect,
  onMove,
}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const viewport = useMapViewport(() => fitViewport(nodes, size, bottomInset));
  const {live, rendered, animateTo} = viewport;
  const [draggedId, setDraggedId] = useState(null);
  const draggedNode = nodes.find(({id}) => id === draggedId);
  const frame = useMemo(
    () =>
      buildFrame({
        nodes,
        edges,
        selectedId,
        viewport: rendered,
        size,
        fontScale,
      }),
    [nodes, edges, selectedId, rendered, size, fontScale],
  );

  function finishDrag(entityId, point) {
    if (point) {
      onMove(entityId, point);
    }
    setDraggedId(null);
  }

  const {gesture, dragPoint} = useMapGestures({
    nodes,
    selectedId,
    size,
    viewport,
    onSelect,
    onDragStart: setDraggedId,
    onDragEnd: finishDrag,
  });

  useImperativeHandle(ref, () => ({
    fit: () => animateTo(fitViewport(nodes, size, bottomInset)),
    reveal(entityId) {
      const {x, y} = nodes.find(({id}) => id === entityId);
      animateTo({x, y, scale: Math.max(rendered.scale, REVEAL_SCALE)});
    },
  }));

  function zoom(factor) {
    const center = {x: size.width / 2, y: size.height / 2};
    animateTo(zoomViewport(live.get(), factor, center, size));
  }

  // The inner view undoes the rendered viewport and the outer one applies the
  // live viewport. A new frame and its inner transform arrive in one commit, so
  // nothing jumps when React catches up with a gesture.
  const liveStyle = useAnimatedStyle(() => {
    const {x, y, scale} = live.get();
    return {transform: [{scale}, {translateX: -x}, {translateY: -y}]};
  });
  const renderedStyle = {
    transform: [
      {translateX: rendered.x},
      {translateY: rendered.y},
      {scale: 1 / rendered.scale},
    ],
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface}>
          <DotGrid size={size} />
          <Animated.View style={[styles.layer, liveStyle]}>
            <View style={[styles.layer, renderedStyle]}>
              <MapFrameView
                frame={frame}
                size={size}
                selectedId={selectedId}
                draggedId={draggedId}
                onSelect={onSelect}
              />
            </View>
          </Animated.View>
          {draggedNode && (
            <DraggedNode
              entity={draggedNode.entity}
              dragPoint={dragPoint}
              frame={frame}
              viewport={rendered}
              size={size}
            />
          )}
        </View>
      </GestureDetector>
      <Card style={[styles.zoomButtons, {bottom: bottomInset + SPACING.sm}]}>
        <IconButton
          icon={Plus}
          size={18}
          label={t('world.map.zoomIn')}
          onPress={() => zoom(ZOOM_STEP)}
        />
        <IconButton
          icon={Minus}
          size={18}
          label={t('world.map.zoomOut')}
          onPress={() => zoom(1 / ZOOM_STEP)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1, overflow: 'hidden'},
  grid: {position: 'absolute', pointerEvents: 'none'},
  layer: {flex: 1},
  zoomButtons: {position: 'absolute', right: SPACING.screen},
});
