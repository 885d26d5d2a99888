import {useEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';

import {DayDragSession} from './day_drag_session';

/**
 * Lets items be dragged onto the month that `layout` describes, and calls
 * `onDrop(item, day)`. Attach `refs` to the views that DayDragSession names.
 * `startDrag(item, point)` returns `{move(point), end(shouldDrop)}`.
 */
export function useDayDrag({layout, onDrop}) {
  const refs = {
    container: useRef(null),
    viewport: useRef(null),
    rows: useRef(null),
    list: useRef(null),
  };
  const sessionRef = useRef(null);
  const pointer = useSharedValue(null);
  const [draggedItem, setDraggedItem] = useState(null);
  const [targetDay, setTargetDay] = useState(null);

  useEffect(() => () => sessionRef.current?.stop(), []);

  function startDrag(item, point) {
    sessionRef.current?.stop();
    const session = new DayDragSession({
      views: {
        container: refs.container.current,
        viewport: refs.viewport.current,
        rows: refs.rows.current,
        list: refs.list.current,
      },
      layout,
      point,
      onChange({x, y, day}) {
        pointer.set({x, y});
        setTargetDay(day);
      },
    });
    sessionRef.current = session;
    setDraggedItem(item);
    return {
      move: newPoint => session.move(newPoint),
      end(shouldDrop) {
        session.stop();
        pointer.set(null);
        setDraggedItem(null);
        setTargetDay(null);
        if (shouldDrop && session.day !== null) {
          onDrop(item, session.day);
        }
      },
    };
  }

  return {refs, pointer, draggedItem, targetDay, startDrag};
}
