import { authRoutes } from './auth/routes.js';
import { campgroundRoutes } from './campgrounds/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { geocodeRoutes } from './geocode/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { importRoutes } from './imports/routes.js';
import { mapRoutes } from './map/routes.js';
import { nearbyRoutes } from './nearby/routes.js';
import { photoRoutes } from './photos/routes.js';
import { reportRoutes } from './reports/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { searchRoutes } from './search/routes.js';
import { trailRouteRoutes } from './trail-routes/routes.js';
import { trailRoutes } from './trails/routes.js';

export const routes: Route[] = [
  // The order is the order of openapi.json.
  ...healthRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...searchRoutes,
  ...geocodeRoutes,
  ...reviewRoutes,
  ...photoRoutes,
  ...reportRoutes,
  ...campgroundRoutes,
  ...trailRoutes,
  ...trailRouteRoutes,
  ...importRoutes,
  ...nearbyRoutes,
  ...mapRoutes,
];
