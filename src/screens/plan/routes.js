import {CalendarSettings} from './CalendarSettings';
import {Plan} from './Plan';
import {SmartList} from './SmartList';
import {SmartLists} from './SmartLists';

/** This feature's screens, by route name. */
export const planRoutes = {Plan, CalendarSettings, SmartLists, SmartList};
