/** This feature's screens, by route name. */
export const historyRoutes = {};
