import { randomUUID } from 'node:crypto';

import { addRenter, book, freshWorld, goOut, refusalOf, WHOLE_KIT } from '@paddlehatch/dev';
import { DAY } from '@paddlehatch/rules';
import jwt from 'jsonwebtoken';
import supertest from 'supertest';

import { removeOperator } from '../src/controllers/roles.js';
import { routes } from '../src/routes/index.js';

const world = freshWorld();
const namesWith = (access) => Object.keys(routes).filter((name) => routes[name].access === access);

/** Those of the routes that answer with another status than the one expected. */
async function exceptions(names, status, { token, id = randomUUID(), body }) {
  const found = [];
  for (const name of names) {
    const [method, path] = name.toLowerCase().split(' ');
    const request = supertest(world.server.url)[method](path.replace(':id', id));
    if (token) request.auth(token, { type: 'bearer' });
    if (method !== 'get') request.send(body);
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
    const guarded = Object.keys(routes).filter((name) => !namesWith('public').includes(name));
    expect(await exceptions(guarded, 401, { token })).toEqual([]);
  },
);

test('every operator route refuses a renter, whatever role the token claims', async () => {
  const claims = { ...jwt.decode(world.renter.token), role: 'operator' };
  const token = jwt.sign(claims, world.settings.tokenSecret);
  expect(await exceptions(namesWith('operator'), 403, { token })).toEqual([]);
});

test('a demoted operator is refused at once', async () => {
  await removeOperator(world.server.context, world.operator);
  expect(await refusalOf(world.operator.get('/today'))).toBe('operators_only');
});

test('another renter’s booking does not exist, on any route', async () => {
  const { id } = await book(world);
  const stranger = await addRenter(world);
  const names = Object.keys(routes).filter((name) => name.includes('/bookings/:id'));
  const body = {
    position: world.locker.positionAt(5),
    positions: [world.locker.positionAt(5)],
    items: WHOLE_KIT,
    lockerId: world.locker.id,
    status: 'delivered',
  };

  expect(await exceptions(names, 404, { token: stranger.token, id, body })).toEqual([]);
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
