import {SearchScreen} from './SearchScreen';

/** This feature's screens, by route name. */
export const searchRoutes = {Search: SearchScreen};
