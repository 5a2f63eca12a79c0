import { randomUUID } from 'node:crypto';

import { addRenter, book, freshWorld, goOut, refusalOf } from '@paddlehatch/dev';
import { DAY } from '@paddlehatch/rules';
import jwt from 'jsonwebtoken';
import supertest from 'supertest';

import { revokeOperatorRole } from '../src/domain/accounts.js';
import { ALL_ROUTES, goodInputs } from './support/routes.js';

const world = freshWorld();
const routesFor = (access) => ALL_ROUTES.filter((route) => route.access === access);
const namesWith = (access) => routesFor(access).map((route) => route.name);

/** Those of the routes that answer with another status than the one expected. */
async function exceptions(routes, status, { token, id = randomUUID(), bodies = {} }) {
  const found = [];
  for (const { name, method, path } of routes) {
    const request = supertest(world.server.url)[method](path.replace(':id', id));
    if (token) request.auth(token, { type: 'bearer' });
    if (method !== 'get') request.send(bodies[name]);
    if ((await request).status !== status) found.push(name);
  }
  return found;
}

test('only these routes are public', () => {
  expect(namesWith('public')).toEqual([
    'GET /api/health',
    'POST /api/sign-in-codes',
    'POST /api/tokens',
    'GET /l/:code',
    'GET /l/:code/label.pdf',
    'GET /payments/:id/return',
    'GET /operator/rentals/:id',
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
  ]);
});

test('a renter reaches only their account, the map, their bookings and their reports', () => {
  const forRenters =
    /\/(me|tokens|terms|bookings|payments|live)\b|^GET \/api\/lockers$|slots$|^POST \/api\/reports$|photo$/;
  expect(namesWith('user').filter((name) => !forRenters.test(name))).toEqual([]);
});

const BAD_TOKENS = {
  missing: () => null,
  forged: ({ token }) => jwt.sign(jwt.decode(token), 'a guessed secret'),
  unsigned: ({ token }) => jwt.sign(jwt.decode(token), null, { algorithm: 'none' }),
  expired({ token }) {
    world.clock.advance(30 * DAY);
    return token;
  },
  async revoked(caller) {
    await caller.delete('/tokens/current');
    return caller.token;
  },
};

test.each(Object.keys(BAD_TOKENS))(
  'every other route turns away a token that is %s',
  async (kind) => {
    const token = await BAD_TOKENS[kind](world.operator);
    const guarded = [...routesFor('user'), ...routesFor('operator')];
    expect(await exceptions(guarded, 401, { token })).toEqual([]);
  },
);

test('every operator route refuses a renter, whatever role the token claims', async () => {
  const claims = { ...jwt.decode(world.renter.token), role: 'operator' };
  const token = jwt.sign(claims, world.settings.tokenSecret);
  expect(await exceptions(routesFor('operator'), 403, { token })).toEqual([]);
});

test('a demoted operator is refused at once', async () => {
  await revokeOperatorRole(world.db, world.operator.email);
  expect(await refusalOf(world.operator.get('/today'))).toBe('operators_only');
});

test('another renter’s booking does not exist, on any route', async () => {
  const booking = await book(world);
  const { token } = await addRenter(world);
  const routes = ALL_ROUTES.filter((route) => route.path.includes('/bookings/:id'));
  const bodies = goodInputs(world, booking);

  expect(await exceptions(routes, 404, { token, id: booking.id, bodies })).toEqual([]);
  expect(world.locker.relay.unlocks).toBe(0);
});

test('another renter’s booking is not in the list', async () => {
  await book(world);
  const stranger = await addRenter(world);
  expect(await stranger.get('/bookings')).toMatchObject({ bookings: [] });
});

test('the log holds no token, secret, address or phone number', async () => {
  await goOut(world);
  await world.operator.get('/rentals?search=renter@example.com');

  const secrets = [world.renter.token, world.locker.relayUrl.split('/').at(-1), '@', '612345678'];
  expect(world.logLines.length).toBeGreaterThan(5);
  expect(secrets.filter((secret) => world.logLines.join().includes(secret))).toEqual([]);
});
