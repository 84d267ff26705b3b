import type { Route } from './defineRoute.js';
import { centreRoutes } from './member/centres.js';

/** Every API route, under its heading in the API reference. */
export const routesByTag: Record<string, Route[]> = {
  // Members
  Centres: centreRoutes,

  // Staff
};
