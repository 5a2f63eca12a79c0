import { addBeach, addLocker, addRenter, freshWorld, orderFor } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import fc from 'fast-check';

// Within this week the clocks change in Europe, and then in Australia and Chile.
const world = freshWorld({ startAt: '2027-03-27T23:07:00Z' });
const QUARTER = 15 * MINUTE;

const zones = fc.oneof(
  fc.constantFrom('Europe/Madrid', 'Asia/Katmandu', 'Australia/Lord_Howe', 'Pacific/Kiritimati'),
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
);
const openingHours = fc.constantFrom(
  { opensAt: '00:00', closesAt: '24:00' },
  { opensAt: '09:00', closesAt: '20:00' },
  { opensAt: '01:10', closesAt: '06:50' },
  { opensAt: '17:00', closesAt: '24:00' },
);
const wishes = fc.array(
  fc.record({ hours: fc.integer({ min: 1, max: 3 }), quarter: fc.integer({ min: -4, max: 700 }) }),
  { minLength: 6, maxLength: 6 },
);

async function lockerIn(timeZone, hours) {
  return addLocker(world, { beach: await addBeach(world, { timeZone, ...hours }) });
}

async function listedSlots(renter, locker, hours) {
  const { days } = await renter.get(`/lockers/${locker.id}/slots?hours=${hours}`);
  return days.flatMap((day) => day.slots);
}

test('every slot that is listed can be booked, and no other, in any time zone', async () => {
  const property = fc.asyncProperty(zones, openingHours, wishes, async (zone, open, wished) => {
    const locker = await lockerIn(zone, open);
    const renters = [await addRenter(world), await addRenter(world)];
    const firstQuarter = Math.floor(world.clock.now() / QUARTER);

    // Each wish is followed by one for the slot right behind it, where the edge cases are.
    const asks = wished.flatMap((wish) => [
      wish,
      { ...wish, quarter: wish.quarter + wish.hours * 4 },
    ]);
    for (const [index, { hours, quarter }] of asks.entries()) {
      const renter = renters[index % 2];
      const start = (firstQuarter + quarter) * QUARTER;
      const listed = await listedSlots(renter, locker, hours);
      const order = orderFor(locker, { hours, startAt: new Date(start).toISOString() });

      const { status } = await renter.send('post', '/bookings', order);

      expect(status).toBe(listed.some((slot) => Date.parse(slot.startAt) === start) ? 200 : 409);
    }
  });
  await fc.assert(property, { numRuns: 15 });
});

test('a listed slot reads as the zone’s own clock does, inside the opening hours', async () => {
  const property = fc.asyncProperty(zones, openingHours, async (timeZone, open) => {
    const wallClock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
    const slots = await listedSlots(world.renter, await lockerIn(timeZone, open), 1);

    const readings = slots.map((slot) => slot.startAt.slice(11, 16));
    expect(readings).toEqual(slots.map((slot) => wallClock.format(new Date(slot.startAt))));
    expect(readings.filter((time) => time < open.opensAt || time >= open.closesAt)).toEqual([]);
    expect(slots.length).toBeGreaterThan(90);
  });
  await fc.assert(property, { numRuns: 20 });
});
