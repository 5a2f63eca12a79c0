import { checkHealth } from '../controllers/health.js';
import { negotiate } from '../services/liveHub.js';
import { accountRoutes } from './accountRoutes.js';
import { bookingRoutes } from './bookingRoutes.js';
import { checkoutRoutes } from './checkoutRoutes.js';
import { operatorRoutes } from './operatorRoutes.js';
import { pageRoutes } from './pageRoutes.js';
import { reportRoutes } from './reportRoutes.js';

/**
 * Every route, by method and path:
 * - `access`: 'public', 'user' or 'operator'
 * - `input`: the schema of the path's parameters together with the query or the body.
 *   A route that reads phone numbers has `inputIn(region)` instead.
 * - `controller(context, input, caller)`, whose result is sent as JSON, or as 204 if there is none
 * - `send(response, result, caller)` and `maxBodyBytes`, where the defaults do not serve
 */
export const routes = {
  // Express tries them in order, so the busiest come first.
  ...bookingRoutes,
  ...checkoutRoutes,
  'GET /api/health': { access: 'public', controller: checkHealth },
  'POST /live/negotiate': { access: 'user', controller: negotiate },
  ...accountRoutes,
  ...reportRoutes,
  ...operatorRoutes,
  ...pageRoutes,
};
