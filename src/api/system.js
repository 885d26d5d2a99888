import {AppState, Keyboard, Linking, Platform, Share} from 'react-native';

/** `listener(isActive)` runs on every change; only 'active' counts as active. */
export const appLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

// Only iOS announces the keyboard before it moves.
const KEYBOARD_EVENTS = Platform.select({
  ios: {show: 'keyboardWillShow', hide: 'keyboardWillHide'},
  android: {show: 'keyboardDidShow', hide: 'keyboardDidHide'},
});

// A hardware keyboard's bar of suggestions also announces itself as a keyboard.
const MAX_SHORTCUT_BAR_HEIGHT = 100;

/** `listener(isVisible)` runs when the on-screen keyboard appears or leaves. */
export const softKeyboard = {
  subscribe(listener) {
    const subscriptions = [
      Keyboard.addListener(KEYBOARD_EVENTS.show, ({endCoordinates}) =>
        listener(endCoordinates.height > MAX_SHORTCUT_BAR_HEIGHT),
      ),
      Keyboard.addListener(KEYBOARD_EVENTS.hide, () => listener(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
  dismiss: () => Keyboard.dismiss(),
};

/** The share sheet, and the app's page in the system settings. */
export const systemActions = {
  shareText: text => Share.share({message: text}),
  openSettings: () => Linking.openSettings(),
};
