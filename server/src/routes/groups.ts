import { accountRoutes } from './account.route';
import { catalogueRoutes } from './catalogue.route';
import { healthRoutes } from './health.route';
import { signInRoutes } from './signIn.route';
import { syncRoutes } from './sync.route';

/** Every group of routes, in the order of the docs page. */
export const ROUTE_GROUPS = [
  signInRoutes,
  accountRoutes,
  syncRoutes,
  catalogueRoutes,
  // For whoever runs the server.
  healthRoutes,
];
