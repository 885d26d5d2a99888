import {createShortcutRegistry} from '../../src/utils/shortcut_registry';
import {createEmitter} from './emitter';

const PUNCTUATION_BY_CODE = {
  Backquote: '`',
  Backslash: '\\',
  BracketLeft: '[',
  BracketRight: ']',
  Comma: ',',
  Equal: '=',
  Minus: '-',
  Period: '.',
  Quote: "'",
  Semicolon: ';',
  Slash: '/',
};

// Shift and Alt change `event.key`, but a shortcut names the unmodified key.
function getShortcut(event) {
  const unmodifiedKey =
    PUNCTUATION_BY_CODE[event.code] ??
    event.code.match(/^(?:Key|Digit)(.)$/)?.[1];
  const isKeyModified = event.shiftKey || event.altKey;
  return {
    key: (isKeyModified && unmodifiedKey) || event.key,
    modifiers: [
      (event.ctrlKey || event.metaKey) && 'primary',
      event.shiftKey && 'shift',
      event.altKey && 'alt',
    ].filter(Boolean),
  };
}

/** Returns a `keyCommands` service over the browser's key events. */
export function createBrowserKeyCommands() {
  const {subscribe, dispatch} = createShortcutRegistry();

  function handleKeyDown(event) {
    const isTyping = event.key.length === 1 && !event.ctrlKey && !event.metaKey;
    if (isTyping) {
      return;
    }
    // On Android a Modal or a menu is its own window and forwards no key.
    const isCovered = document.querySelector('[aria-modal], :popover-open');
    if (!isCovered && !event.isComposing && dispatch(getShortcut(event))) {
      event.preventDefault();
      event.stopPropagation();
    }
  }
  window.addEventListener('keydown', handleKeyDown, {capture: true});

  const isApple = /Mac|iPhone|iPad/.test(navigator.userAgent);
  return {subscribe, primaryModifierLabel: isApple ? '⌘' : 'Ctrl'};
}

/**
 * Returns a `softKeyboard` service. While simulated, a keyboard takes the bottom
 * of the page whenever a text field has focus. Otherwise it never appears, as
 * with a hardware keyboard attached.
 */
export function createBrowserSoftKeyboard() {
  const {subscribe, emit} = createEmitter();
  let isSimulated = false;
  let isVisible = false;
  let isPointerDown = false;

  function updateVisibility() {
    const shouldShow =
      isSimulated && document.activeElement.matches(':read-write');
    // A layout change between press and release would make the click miss.
    if (shouldShow !== isVisible && !isPointerDown) {
      isVisible = shouldShow;
      document.documentElement.classList.toggle('has-keyboard', isVisible);
      emit(isVisible);
    }
  }

  const scheduleUpdate = () => setTimeout(updateVisibility);
  const listen = (type, listener) =>
    window.addEventListener(type, listener, {capture: true});
  listen('focusin', scheduleUpdate);
  listen('focusout', scheduleUpdate);
  listen('pointerdown', () => {
    isPointerDown = true;
  });
  for (const type of ['pointerup', 'pointercancel']) {
    listen(type, () => {
      isPointerDown = false;
      scheduleUpdate();
    });
  }
  // A focused field that unmounts fires no focusout.
  const removalObserver = new MutationObserver(updateVisibility);

  return {
    subscribe,
    dismiss: () => document.activeElement.blur(),
    setSimulated(shouldSimulate) {
      isSimulated = shouldSimulate;
      if (isSimulated) {
        removalObserver.observe(document.body, {
          childList: true,
          subtree: true,
        });
      } else {
        removalObserver.disconnect();
      }
      updateVisibility();
    },
  };
}
