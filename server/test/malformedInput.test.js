import { randomUUID } from 'node:crypto';

import { freshWorld, goOut } from '@paddlehatch/dev';
import fc from 'fast-check';
import supertest from 'supertest';

import { ALL_ROUTES, goodInputs } from './support/routes.js';

const world = freshWorld();

// No field of any route may be one of these.
const neverValid = fc.constantFrom('a\0b', '\ud800', 1e308, -1e21, [[]], {
  $gt: { text: 1 },
  text: [],
});
const seldomValid = fc.oneof(
  fc.constantFrom('2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'),
  fc.constantFrom(2 ** 31, 2 ** 53 - 1, 5e-324, -0.5, '', 'x'.repeat(4000), randomUUID()),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Good values for each field that the route reads, so that one spoilt field is all that is wrong. */
async function goodInput({ name, path }) {
  const booking = await goOut(world);
  const ids = { bookings: booking.id, rentals: booking.id, beaches: world.beach.id };
  const input = { ...goodInputs(world, booking)[name] };
  if (path.includes(':id')) input.id = ids[path.split('/')[2]] ?? world.locker.id;
  if (path.includes(':code')) input.code = world.locker.code;
  return input;
}

function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...pathsIn(value[key]).map((rest) => [key, ...rest]),
  ]);
}

function spoil(input, path, value) {
  const spoilt = structuredClone(input);
  path.slice(0, -1).reduce((part, key) => part[key], spoilt)[path.at(-1)] = value;
  return spoilt;
}

function send({ method, path: pattern, access }, input) {
  const inUrl = (value) =>
    typeof value === 'string' && value.isWellFormed() ? encodeURIComponent(value) : '%00%ff';
  const path = pattern.replace(/:(\w+)/, (_, field) => inUrl(input[field]));
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  const query = given.map(([field, value]) => `${field}=${inUrl(value)}`).join('&');
  const { token } = access === 'operator' ? world.operator : world.renter;

  const request = supertest(world.server.url)[method](path);
  request.auth(token, { type: 'bearer' });
  return method === 'get' ? request.query(query) : request.send(input);
}

describe.each(ALL_ROUTES.filter((route) => route.readsInput))('$name', (route) => {
  test('answers malformed input with a clear refusal, and nothing with a server fault', async () => {
    const input = await goodInput(route);
    const paths = fc.constantFrom(...pathsIn(input));

    const property = fc.asyncProperty(paths, neverValid, seldomValid, async (path, bad, odd) => {
      const { clientError, body } = await send(route, spoil(input, path, bad));
      expect(clientError).toBe(true);
      expect(body.message).not.toMatch(/^refusals\.|{{/);

      expect((await send(route, spoil(input, path, odd))).status).toBeLessThan(500);
    });
    await fc.assert(property, { numRuns: 8 * pathsIn(input).length });
  });
});

test.each([
  ['broken JSON', '{"email":', 'unreadable_request'],
  ['a body past the limit', JSON.stringify({ email: 'a'.repeat(100_001) }), 'request_too_large'],
])('%s is refused', async (_name, text, code) => {
  const { body } = await supertest(world.server.url).post('/api/tokens').type('json').send(text);
  expect(body.code).toBe(code);
});
