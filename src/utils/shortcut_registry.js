/** Returns a string that is equal for equal `{key, modifiers}` shortcuts. */
export function getShortcutId({key, modifiers = []}) {
  return [...[...modifiers].sort(), key.toLowerCase()].join('+');
}

/**
 * Returns the subscriptions behind a `keyCommands` service. Only the newest
 * handler of a shortcut runs, so Escape closes the topmost layer alone.
 */
export function createShortcutRegistry() {
  let subscriptions = [];
  return {
    /** Returns the function that unsubscribes. */
    subscribe(shortcut, handler) {
      const subscription = {id: getShortcutId(shortcut), handler};
      subscriptions = [subscription, ...subscriptions];
      return () => {
        subscriptions = subscriptions.filter(other => other !== subscription);
      };
    },

    /** Runs the newest handler of `shortcut`, and returns whether there was one. */
    dispatch(shortcut) {
      const id = getShortcutId(shortcut);
      const subscription = subscriptions.find(other => other.id === id);
      subscription?.handler();
      return subscription !== undefined;
    },
  };
}
