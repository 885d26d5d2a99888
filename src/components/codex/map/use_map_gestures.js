import {useEffect} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  findNodeAt,
  getNodeDiameter,
  MIN_AVATAR_DIAMETER,
  zoomViewport,
} from '../../../domain/world/map_geometry';
import {SIZES} from '../../../theme';

const TOUCH_RADIUS = SIZES.touchTarget / 2;
const MIN_PAN_DISTANCE = 6;

/**
 * Returns `{gesture, dragPoint}` for a canvas of `size`. One finger drags the
 * node under it, or else pans; two fingers zoom; a tap selects. `dragPoint` is a
 * shared value that holds the dragged node's position on the map.
 * `onDragEnd(entityId, point)` gets no arguments if the drag was cancelled.
 */
export function useMapGestures({
  nodes,
  selectedId,
  size,
  viewport: {live, commit},
  onSelect,
  onDragStart,
  onDragEnd,
}) {
  const targets = useSharedValue([]);
  const grab = useSharedValue(null);
  const dragPoint = useSharedValue({x: 0, y: 0});

  useEffect(() => {
    targets.set(nodes.map(({id, x, y}) => ({id, x, y})));
  }, [nodes, targets]);

  function findTarget(point) {
    'worklet';
    const radius = Math.max(
      TOUCH_RADIUS,
      getNodeDiameter(live.get().scale) / 2,
    );
    return findNodeAt(targets.get(), point, radius, live.get(), size);
  }

  // A second finger means a pinch, even if the first one landed on a node.
  function cancelDrag() {
    'worklet';
    if (grab.get()) {
      grab.set(null);
      scheduleOnRN(onDragEnd);
    }
  }

  const pan = usePanGesture({
    minDistance: MIN_PAN_DISTANCE,
    averageTouches: true,
    onBegin: ({x, y}) => {
      const node = findTarget({x, y});
      // Dots cover the canvas, so dragging any of them would leave no room to pan.
      const isDraggable =
        node &&
        (node.id === selectedId ||
          getNodeDiameter(live.get().scale) >= MIN_AVATAR_DIAMETER);
      grab.set(isDraggable ? {node, x, y} : null);
    },
    onActivate: ({numberOfPointers}) => {
      if (numberOfPointers > 1) {
        cancelDrag();
      } else if (grab.get()) {
        const {id, x, y} = grab.get().node;
        dragPoint.set({x, y});
        scheduleOnRN(onDragStart, id);
      }
    },
    onUpdate: event => {
      // `event.x` is the midpoint of all fingers, so a node would jump to it.
      if (event.numberOfPointers > 1) {
        cancelDrag();
      }
      const {x, y, scale} = live.get();
      const origin = grab.get();
      if (origin) {
        dragPoint.set({
          x: origin.node.x + (event.x - origin.x) / scale,
          y: origin.node.y + (event.y - origin.y) / scale,
        });
      } else {
        live.set({
          x: x - event.changeX / scale,
          y: y - event.changeY / scale,
          scale,
        });
      }
    },
    onDeactivate: ({canceled}) => {
      if (grab.get() && !canceled) {
        scheduleOnRN(onDragEnd, grab.get().node.id, dragPoint.get());
      } else {
        cancelDrag();
        scheduleOnRN(commit, live.get());
      }
    },
    onFinalize: () => grab.set(null),
  });

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      cancelDrag();
      live.set(
        zoomViewport(live.get(), scaleChange, {x: focalX, y: focalY}, size),
      );
    },
    onDeactivate: () => scheduleOnRN(commit, live.get()),
  });

  const tap = useTapGesture({
    onActivate: ({x, y}) =>
      scheduleOnRN(onSelect, findTarget({x, y})?.id ?? null),
  });

  const gesture = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    tap,
  );
  return {gesture, dragPoint};
}
