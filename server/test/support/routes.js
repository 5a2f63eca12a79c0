import { randomUUID } from 'node:crypto';

import { BEACH, CARD, orderFor, WHOLE_KIT } from '@paddlehatch/dev';

import { requireOperator, requireUser } from '../../src/middleware/auth.js';
import { ROUTERS } from '../../src/routes/index.js';

function accessOf(handlers) {
  if (handlers.includes(requireOperator)) return 'operator';
  return handlers.includes(requireUser) ? 'user' : 'public';
}

/** Every route that the server has, as `{name, method, path, access, readsInput}`. */
export const ALL_ROUTES = ROUTERS.flatMap(([mountPath, router]) =>
  router.stack
    .filter((layer) => layer.route)
    .map(({ route }) => {
      const [method] = Object.keys(route.methods);
      const path = `${mountPath}${route.path}`.replace('//', '/').replace(/\/$/, '');
      const handlers = route.stack.map((layer) => layer.handle);
      return {
        name: `${method.toUpperCase()} ${path}`,
        method,
        path,
        access: accessOf(handlers),
        readsInput: handlers.some((handler) => handler.name === 'checkInput'),
      };
    }),
);

/** A good body or query for each route that takes more than the id in its path. */
export function goodInputs(world, booking) {
  const requestId = randomUUID();
  const position = world.locker.positionAt(5);
  const proof = { position, lockerCode: world.locker.code };
  const profile = { name: 'Ana', phone: '+34612345678', adults: 2, children: 0 };
  const site = { name: 'Locker 9', lat: BEACH.lat, lon: BEACH.lon };
  const beach = { ...BEACH, maxDistanceM: 500, emergencyPhone: '112' };
  const search = { page: '1', search: 'a' };

  return {
    'GET /api/alerts': { page: '1' },
    'GET /api/beaches': search,
    'POST /api/beaches': beach,
    'PUT /api/beaches/:id': beach,
    'PUT /api/beaches/:id/flag': { flag: 'green', windKn: 5, gustsKn: 8, offshore: false },
    'PUT /api/beaches/:id/closure': {
      from: '2027-11-01',
      until: '2028-03-31',
      reason: 'Winter',
      bookings: 0,
    },
    'GET /api/bookings': { page: '1' },
    'POST /api/bookings': orderFor(world.locker, {
      startAt: '2027-07-12T10:00:00+02:00',
      currency: 'EUR',
    }),
    'POST /api/bookings/:id/check-in': proof,
    'POST /api/bookings/:id/kit-check': { items: WHOLE_KIT },
    'POST /api/bookings/:id/reopen': proof,
    'POST /api/bookings/:id/positions': {
      positions: [position],
      battery: 0.5,
      distanceControl: true,
    },
    'POST /api/bookings/:id/help': { requestId, position },
    'DELETE /api/bookings/:id/return': { neverOpened: false },
    'POST /api/bookings/:id/break': { ...proof, items: WHOLE_KIT },
    'DELETE /api/bookings/:id/break': { neverOpened: false },
    'POST /api/bookings/:id/extensions': {
      requestId,
      minutes: 30,
      priceCents: 600,
      card: CARD,
      rememberCard: false,
      device: { screenWidth: 390, screenHeight: 844, timeZoneOffset: -120 },
    },
    'POST /api/bookings/:id/recall': { status: 'delivered' },
    'POST /api/bookings/:id/return': { ...proof, items: WHOLE_KIT, report: { text: '' } },
    'POST /api/bookings/:id/switch': { lockerId: world.locker.id },
    'GET /api/fleet': search,
    'GET /api/lockers/:id/slots': { hours: '1' },
    'POST /api/lockers': { ...site, beachId: world.beach.id },
    'PUT /api/lockers/:id': site,
    'PUT /api/lockers/:id/service': { outOfService: false },
    'PUT /api/me': profile,
    'PUT /api/me/registration': { ...profile, termsVersion: '1' },
    'PUT /api/me/terms': { termsVersion: '1' },
    'GET /api/me/payments': { page: '1' },
    'POST /api/refunds/:id/decision': { approved: true },
    'GET /api/rentals': { ...search, beachId: world.beach.id },
    'POST /api/rentals/:id/refunds': { requestId, amountCents: 1 },
    'POST /api/rentals/:id/close': { kitIsBack: true },
    'POST /api/rentals/:id/cancel': { reason: 'A regatta' },
    'PUT /api/rentals/:id/block': { blocked: false },
    'GET /api/takings': { month: '2027-07' },
    'GET /api/takings.csv': { month: '2027-07' },
    'POST /api/takings/mail': { month: '2027-07' },
    'GET /api/reports': { page: '1', status: 'open' },
    'POST /api/reports/:id/resolve': { note: '' },
    'POST /api/reports': {
      requestId,
      bookingId: booking.id,
      lockerId: null,
      category: 'other',
      text: '',
      items: ['board'],
      missing: ['board'],
      safeToUse: true,
      photo: null,
    },
    'POST /api/sign-in-codes': { email: 'a@example.com' },
    'POST /api/tokens': { email: 'a@example.com', code: '234567' },
  };
}
