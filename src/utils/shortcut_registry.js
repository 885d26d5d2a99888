/** Keys that a shortcut uses with no modifier. */
const PLAIN_KEYS = ['Escape', 'Enter', 'ArrowUp', 'ArrowDown'];

/** Keys that a shortcut uses with 'primary', and optionally 'shift' or 'alt'. */
const CHARACTER_KEYS = [..."abcdefghijklmnopqrstuvwxyz0123456789,./;'[]\\-=`"];

// Select all, copy, paste and cut belong to the system.
const RESERVED_IDS = ['primary+a', 'primary+c', 'primary+v', 'primary+x'];

/** Returns a string that is equal for equal `{key, modifiers}` shortcuts. */
export function getShortcutId({key, modifiers = []}) {
  return [...[...modifiers].sort(), key.toLowerCase()].join('+');
}

/** Returns whether both platforms can deliver `shortcut` without blocking typing. */
function isSupportedShortcut({key, modifiers = []}) {
  if (modifiers.length === 0) {
    return PLAIN_KEYS.includes(key);
  }
  return (
    modifiers.includes('primary') &&
    CHARACTER_KEYS.includes(key) &&
    !RESERVED_IDS.includes(getShortcutId({key, modifiers}))
  );
}

/**
 * Returns the subscriptions behind a `keyCommands` service. Only the newest
 * handler of a shortcut runs, so Escape closes the topmost layer alone.
 * `onChange(shortcuts)` receives the distinct shortcuts that have a handler,
 * once for all the changes of one synchronous run.
 */
export function createShortcutRegistry({onChange} = {}) {
  let subscriptions = [];
  let isChangePending = false;

  async function setSubscriptions(newSubscriptions) {
    subscriptions = newSubscriptions;
    if (onChange && !isChangePending) {
      isChangePending = true;
      await Promise.resolve();
      isChangePending = false;
      const entries = subscriptions.map(({id, shortcut}) => [id, shortcut]);
      onChange([...new Map(entries).values()]);
    }
  }

  return {
    /** Returns the function that unsubscribes. Throws on an unsupported shortcut. */
    subscribe(shortcut, handler) {
      if (!isSupportedShortcut(shortcut)) {
        throw new RangeError(
          `Unsupported shortcut: ${getShortcutId(shortcut)}`,
        );
      }
      const subscription = {id: getShortcutId(shortcut), shortcut, handler};
      setSubscriptions([subscription, ...subscriptions]);
      return () => {
        setSubscriptions(subscriptions.filter(other => other !== subscription));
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
