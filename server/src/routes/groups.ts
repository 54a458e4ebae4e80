import { accountRoutes } from './account.route';
import { appointmentRoutes } from './appointments.route';
import { catalogueRoutes } from './catalogue.route';
import { drugRoutes } from './drugs.route';
import { healthRoutes } from './health.route';
import { inboxRoutes } from './inbox.route';
import { messageRoutes } from './messages.route';
import { signInRoutes } from './signIn.route';
import { slotRoutes } from './slots.route';
import { syncRoutes } from './sync.route';

/** Every group of routes, in the order of the docs page. */
export const ROUTE_GROUPS = [
  signInRoutes,
  accountRoutes,
  syncRoutes,
  catalogueRoutes,
  drugRoutes,
  inboxRoutes,
  messageRoutes,
  slotRoutes,
  appointmentRoutes,
  // For whoever runs the server.
  healthRoutes,
];
