import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createServices} from './src/api/services';
import {App} from './src/screens/App';

/** Registers the app over new phone services. Tests call it for a fresh start. */
export function registerApp() {
  const services = createServices();

  function Deckle() {
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Deckle);
}

registerApp();
