import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { nearbyRoutes } from './nearby/routes.js';

export const routes: Route[] = [
  // The order is the order of openapi.json.
  ...healthRoutes,
  ...nearbyRoutes,
];
