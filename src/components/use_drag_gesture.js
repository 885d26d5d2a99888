import {useEffect, useRef} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';

// Below the touch slop of both platforms' scroll views, so the drag wins.
const MIN_DRAG_DISTANCE = 4;

// A list may recycle the view mid-drag, so only page coordinates are meaningful.
const getPoint = ({absoluteX, absoluteY}) => ({x: absoluteX, y: absoluteY});

// The callbacks run on the JavaScript thread. The worklets plugin would turn
// them into worklets if this object were written inside usePanGesture's call.
function createPanConfig(callbacks, isVerticalOnly) {
  const activation = isVerticalOnly
    ? {activeOffsetY: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE]}
    : {minDistance: MIN_DRAG_DISTANCE};
  return {disableReanimated: true, ...activation, ...callbacks};
}

/**
 * Makes a button draggable. Returns `gesture` for its GestureDetector, and
 * `handlePress`, which calls `onPress` unless the touch was a drag.
 *
 * `startDrag(point)` receives the point of the touch, and returns
 * `{move(point), end(shouldDrop)}`. With `isVerticalOnly`, sideways movement is
 * left to an enclosing horizontal list.
 */
export function useDragGesture({startDrag, onPress, isVerticalOnly = false}) {
  const stateRef = useRef({origin: null, drag: null, hasDragged: false});

  function endDrag(shouldDrop) {
    stateRef.current.drag?.end(shouldDrop);
    stateRef.current.drag = null;
  }

  const callbacks = {
    onBegin: event => {
      stateRef.current = {
        origin: getPoint(event),
        drag: null,
        hasDragged: false,
      };
    },
    onActivate: () => {
      stateRef.current.drag = startDrag(stateRef.current.origin);
      stateRef.current.hasDragged = true;
    },
    onUpdate: event => stateRef.current.drag?.move(getPoint(event)),
    onDeactivate: ({canceled}) => endDrag(!canceled),
  };
  const gesture = usePanGesture(createPanConfig(callbacks, isVerticalOnly));

  useEffect(() => () => endDrag(false), []);

  function handlePress() {
    if (stateRef.current.hasDragged) {
      stateRef.current.hasDragged = false;
    } else {
      onPress();
    }
  }

  return {gesture, handlePress};
}
