import {BackHandler} from 'react-native';

/**
 * Gives the preview Android's back button, and returns the function that presses
 * it. This cannot be a service: the sheet library subscribes to BackHandler
 * itself, and react-native-web's BackHandler only logs an error.
 */
export function installBackButton() {
  let handlers = [];
  BackHandler.addEventListener = (eventName, handler) => {
    handlers = [handler, ...handlers];
    return {
      remove() {
        handlers = handlers.filter(other => other !== handler);
      },
    };
  };
  return () => handlers.some(handler => handler());
}
