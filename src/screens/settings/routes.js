import {Extensions} from './Extensions';
import {Licenses} from './Licenses';
import {Settings} from './Settings';
import {Shortcuts} from './Shortcuts';

/** This feature's screens, by route name. */
export const settingsRoutes = {Settings, Shortcuts, Extensions, Licenses};
