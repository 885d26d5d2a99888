import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createServices} from './src/api/services';
import {App} from './src/screens/App';

const services = createServices();

function Deckle() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Deckle);
