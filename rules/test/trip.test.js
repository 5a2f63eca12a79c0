import fc from 'fast-check';

import { pointFrom, travelledMetres } from '../src/index.js';

const SHORE = { lat: 39.5, lon: 2.75 };

test('a phone that lies still travels nowhere, however its fixes wander', () => {
  const wanders = fc.array(fc.record({ metres: fc.nat(19), bearing: fc.nat(359) }));
  fc.assert(
    fc.property(wanders, (steps) => {
      const track = steps.map(({ metres, bearing }) => ({
        ...pointFrom(SHORE, metres, bearing),
        accuracyM: 20,
      }));
      expect(travelledMetres(track)).toBe(0);
    }),
  );
});

test('short steps in one direction add up', () => {
  const track = Array.from({ length: 301 }, (_, step) => ({
    ...pointFrom(SHORE, 3 * step),
    accuracyM: 5,
  }));
  expect(travelledMetres(track)).toBe(900);
});
