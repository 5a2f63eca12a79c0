import fc from 'fast-check';

import { compassPointTo, metresBetween } from '../src/index.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: between(-90, 90), lon: between(-180, 180) });

test('Madrid is 505 km from Barcelona', () => {
  const metres = metresBetween({ lat: 40.4168, lon: -3.7038 }, { lat: 41.3874, lon: 2.1686 });
  expect(Math.round(metres / 1000)).toBe(505);
});

test('the date line is no wall', () => {
  expect(metresBetween({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222, 0);
});

test('no detour is shorter than the direct way', () => {
  fc.assert(
    fc.property(point, point, point, (from, via, to) => {
      const detour = metresBetween(from, via) + metresBetween(via, to);
      expect(metresBetween(from, to)).toBeLessThanOrEqual(detour + 1);
    }),
  );
});

test.each([
  [1, 0, 'n'],
  [1, 1, 'ne'],
  [-1, 0, 's'],
  [-1, -1, 'sw'],
  [0, -1, 'w'],
])('a step of %i north and %i east heads %s', (lat, lon, compassPoint) => {
  expect(compassPointTo({ lat: 0, lon: 0 }, { lat, lon })).toBe(compassPoint);
});
