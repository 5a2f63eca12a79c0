import fc from 'fast-check';

import { advanceRange, pointFrom, RANGE_AT_LOCKER, SECOND } from '../src/index.js';

const limit = { locker: { lat: 39.5, lon: 2.75 }, maxDistanceM: 500 };
const out = (metres, changes) => ({ ...pointFrom(limit.locker, metres), accuracyM: 8, ...changes });

/** Follows fixes, or distances, that are 30 s apart. Gives the alert for each, and the end state. */
function follow(trip) {
  let range = RANGE_AT_LOCKER;
  const alerts = trip.map((step, index) => {
    const fix = { at: index * 30 * SECOND, ...(typeof step === 'number' ? out(step) : step) };
    const next = advanceRange(range, fix, limit);
    range = next.range;
    return next.alert;
  });
  return { alerts, raised: alerts.filter(Boolean), range };
}

const trips = (max) => fc.array(fc.integer({ min: 0, max }), { minLength: 1, maxLength: 60 });

test('warns at 420 m and sounds the alarm at 520 m', () => {
  expect(follow([380, 420, 470, 520]).alerts).toEqual([null, 'warning', null, 'alarm']);
});

test('the limit itself is still inside', () => {
  expect(follow([400, 500, 501]).alerts).toEqual(['warning', null, 'alarm']);
});

test('a wobble on the limit is one episode, and a real exit after it is a second', () => {
  const { raised } = follow([497, 503, 498, 504, 499, 300, 520]);
  expect(raised.filter((alert) => alert === 'alarm')).toHaveLength(2);
});

test('a blank fix and a lone jump raise nothing', () => {
  expect(follow([120, out(0, { lat: 0, lon: 0 }), 125, 9000, 130]).raised).toEqual([]);
});

test('a jump that a second fix confirms sounds the alarm', () => {
  expect(follow([120, 2600, 2620]).alerts).toEqual([null, null, 'alarm']);
});

test('the alarm repeats every minute', () => {
  expect(follow([520, 530, 540, 550, 560]).alerts).toEqual([
    'alarm',
    null,
    'repeat',
    null,
    'repeat',
  ]);
});

test('the warning re-arms a tenth of the limit inside its line', () => {
  expect(follow([410, 351, 410, 350, 410]).alerts).toEqual([
    'warning',
    null,
    null,
    null,
    'warning',
  ]);
});

test('a weak fix alerts only when it is past the line even with its error taken off', () => {
  const weak = (metres) => out(metres, { accuracyM: 150 });
  expect(follow([weak(540), weak(560), weak(660)]).alerts).toEqual([null, 'warning', 'alarm']);
});

test('no trip inside 80% of the limit raises anything', () => {
  fc.assert(fc.property(trips(399), (trip) => expect(follow(trip).raised).toEqual([])));
});

test('the first alarm comes with the first fix beyond the limit', () => {
  fc.assert(
    fc.property(trips(1500), (trip) => {
      expect(follow(trip).alerts.indexOf('alarm')).toBe(trip.findIndex((metres) => metres > 500));
    }),
  );
});

test('nobody is beyond the limit for a minute without an alarm', () => {
  fc.assert(
    fc.property(trips(1500), (trip) => {
      const lastMinute = follow([...trip, 600, 600]).alerts.slice(-2);
      expect(lastMinute.some((alert) => alert === 'alarm' || alert === 'repeat')).toBe(true);
    }),
  );
});

test('an older fix never changes anything', () => {
  fc.assert(
    fc.property(trips(1500), fc.nat(9000), (trip, metres) => {
      expect(follow([...trip, out(metres, { at: -1 })]).range).toEqual(follow(trip).range);
    }),
  );
});
