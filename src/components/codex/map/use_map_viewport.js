import {useCallback, useState} from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {FRAME_OVERSCAN} from '../../../domain/world/map_frame';

const MAX_SCALE_DRIFT = 1.5;
const ANIMATION_DURATION_MS = 220;

/**
 * The map's viewport, twice: `live` is a shared value that gestures change on
 * the UI thread, and `rendered` is the one that React last drew a frame for.
 * `commit(viewport)` draws a new frame, and `animateTo(viewport)` moves both.
 */
export function useMapViewport(getInitialViewport) {
  const [rendered, commit] = useState(getInitialViewport);
  const live = useSharedValue(rendered);

  // A long gesture or animation gets a new frame before it runs off the present
  // one. Each outdated frame asks once, even if it was outdated on arrival.
  const frameKey = JSON.stringify(rendered);
  useAnimatedReaction(
    () => {
      const {x, y, scale} = live.get();
      const ratio = scale / rendered.scale;
      const distance =
        Math.max(Math.abs(x - rendered.x), Math.abs(y - rendered.y)) * scale;
      const isOutdated =
        distance > FRAME_OVERSCAN / 2 ||
        Math.max(ratio, 1 / ratio) > MAX_SCALE_DRIFT;
      return isOutdated ? frameKey : null;
    },
    (outdatedKey, previousKey) => {
      if (outdatedKey !== null && outdatedKey !== previousKey) {
        scheduleOnRN(commit, live.get());
      }
    },
  );

  const animateTo = useCallback(
    viewport => {
      live.set(
        withTiming(viewport, {duration: ANIMATION_DURATION_MS}, isFinished => {
          if (isFinished) {
            scheduleOnRN(commit, viewport);
          }
        }),
      );
    },
    [live],
  );

  return {live, rendered, commit, animateTo};
}
