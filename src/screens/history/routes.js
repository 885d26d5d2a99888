import {CompareScreen} from './CompareScreen';
import {HistoryScreen} from './HistoryScreen';

/** This feature's screens, by route name. */
export const historyRoutes = {History: HistoryScreen, Compare: CompareScreen};
