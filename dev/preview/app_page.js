import {createRoot} from 'react-dom/client';
import {App} from '../../src/screens/App';
import {createBrowserServices} from '../stand_ins/browser_services';
import './app_page.css';
import {createDevHandle} from './dev_handle';

/**
 * Renders the app over the browser's stand-ins, and sets `window.deckleDev`.
 * With `?start=manual` it waits for `deckleDev.startApp()`, so that a test can
 * prepare the device first.
 */
export async function renderPage(container, parameters) {
  const services = await createBrowserServices();

  function startApp() {
    createRoot(container).render(<App services={services} />);
    window.frameElement?.dispatchEvent(new Event('appstart'));
  }

  window.deckleDev = {...createDevHandle(services), startApp};
  if (parameters.get('start') === 'manual') {
    window.history.replaceState(null, '', '?view=app');
  } else {
    startApp();
  }
}
