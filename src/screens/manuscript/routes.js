import {Manuscript} from './Manuscript';

/** This feature's screens, by route name. */
export const manuscriptRoutes = {Manuscript};
