import fc from 'fast-check';

import { advanceFixClock, DAY, HOUR, MINUTE, NO_FIX_CLOCK, SECOND } from '../src/index.js';

const NOW = Date.parse('2027-07-10T08:00:00Z');

/** Returns how old each fix is taken to be. They arrive 30 s apart, each stamped this long ago. */
function settledAges(stampAges, { phoneAheadMs = 0 } = {}) {
  let fixClock = NO_FIX_CLOCK;
  return stampAges.map((ageMs, index) => {
    const serverNow = NOW + index * 30 * SECOND;
    const phoneNow = serverNow + phoneAheadMs;
    fixClock = advanceFixClock(fixClock, { at: phoneNow - ageMs, phoneNow, serverNow });
    return ageMs - fixClock.offsetMs;
  });
}

test('satellite time is fresh on a phone whose clock is 20 s fast', () => {
  expect(settledAges([20 * SECOND], { phoneAheadMs: 20 * SECOND })).toEqual([0]);
});

test('one old fix stays old, however often it is offered', () => {
  const ages = [HOUR, HOUR + 30 * SECOND, HOUR + MINUTE];
  expect(settledAges(ages)).toEqual(ages);
});

test('a stream that is out by any fixed time is fresh from its second fix on', () => {
  const offsets = fc.integer({ min: -1024 * 7 * DAY, max: 1024 * 7 * DAY });
  fc.assert(
    fc.property(offsets, (offsetMs) => {
      const [, ...later] = settledAges([offsetMs, offsetMs, offsetMs]);
      expect(Math.max(...later.map(Math.abs))).toBeLessThanOrEqual(5 * SECOND);
    }),
  );
});
