import { alertsRouter } from './alertsRouter.js';
import { beachesRouter } from './beachesRouter.js';
import { bookingsRouter } from './bookingsRouter.js';
import { fleetRouter } from './fleetRouter.js';
import { healthRouter } from './healthRouter.js';
import { liveRouter } from './liveRouter.js';
import { lockersRouter } from './lockersRouter.js';
import { meRouter } from './meRouter.js';
import { pagesRouter } from './pagesRouter.js';
import { paymentsRouter } from './paymentsRouter.js';
import { refundsRouter } from './refundsRouter.js';
import { rentalsRouter } from './rentalsRouter.js';
import { reportsRouter } from './reportsRouter.js';
import { signInRouter } from './signInRouter.js';
import { takingsRouter } from './takingsRouter.js';
import { termsRouter } from './termsRouter.js';
import { todayRouter } from './todayRouter.js';

/** Each router, after the path that it is mounted on. */
export const ROUTERS = [
  ['/api/alerts', alertsRouter],
  ['/api/beaches', beachesRouter],
  ['/api/bookings', bookingsRouter],
  ['/api/fleet', fleetRouter],
  ['/api/health', healthRouter],
  ['/api/lockers', lockersRouter],
  ['/api/me', meRouter],
  ['/api/payments', paymentsRouter],
  ['/api/refunds', refundsRouter],
  ['/api/rentals', rentalsRouter],
  ['/api/reports', reportsRouter],
  ['/api/terms', termsRouter],
  ['/api/today', todayRouter],
  ['/api', signInRouter],
  ['/api', takingsRouter],
  ['/live', liveRouter],
  ['/', pagesRouter],
];
