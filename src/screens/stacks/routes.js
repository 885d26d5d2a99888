import {codexRoutes} from '../codex/routes';
import {editorRoutes} from '../editor/routes';
import {historyRoutes} from '../history/routes';
import {manuscriptRoutes} from '../manuscript/routes';
import {planRoutes} from '../plan/routes';
import {projectsRoutes} from '../projects/routes';
import {searchRoutes} from '../search/routes';
import {settingsRoutes} from '../settings/routes';

/** Every screen component, by route name. */
export const ROUTES = {
  ...projectsRoutes,
  ...manuscriptRoutes,
  ...editorRoutes,
  ...historyRoutes,
  ...searchRoutes,
  ...codexRoutes,
  ...planRoutes,
  ...settingsRoutes,
};
