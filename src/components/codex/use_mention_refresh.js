import {useFocusEffect} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback} from 'react';

import {useStore} from '../store_context';

// The first search indexes every name and reads every scene, so
// it waits for the screen's transition.
const FIRST_REFRESH_DELAY_MS = 400;

/** Keeps `world.mentions` current while the screen is focused, and stops when it blurs. */
export function useMentionRefresh() {
  const {manuscript, world} = useStore().project;
  useFocusEffect(
    useCallback(() => {
      const {mentions} = world;
      let controller = new AbortController();
      function restart() {
        controller.abort();
        controller = new AbortController();
        mentions.refresh(controller.signal);
      }
      const delay = mentions.isReady ? 0 : FIRST_REFRESH_DELAY_MS;
      let dispose;
      const timer = setTimeout(() => {
        dispose = reaction(
          () => [mentions.nameIndex, manuscript.scenes.map(({entry}) => entry)],
          restart,
          {fireImmediately: true},
        );
      }, delay);
      return () => {
        clearTimeout(timer);
        dispose?.();
        controller.abort();
      };
    }, [manuscript, world]),
  );
}
