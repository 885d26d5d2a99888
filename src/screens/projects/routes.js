import {ProjectHome} from './ProjectHome';
import {Projects} from './Projects';
import {RecentlyDeleted} from './RecentlyDeleted';

/** This feature's screens, by route name. */
export const projectsRoutes = {Projects, ProjectHome, RecentlyDeleted};
