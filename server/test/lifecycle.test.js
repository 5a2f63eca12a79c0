// Throws random taps, door signals, outages and waits at two lockers and three renters.
import { randomUUID } from 'node:crypto';

import { addBeach, addLocker, addRenter, book, freshWorld, WHOLE_KIT } from '@paddlehatch/dev';
import { hasEnded, HOUR, MINUTE, refundableCents, SECOND } from '@paddlehatch/rules';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import fc from 'fast-check';

const world = freshWorld();

const TAPS = {
  checkIn: (booking) => booking.checkIn(),
  sayOpen: (booking) => booking.post('door-open'),
  checkKit: (booking) => booking.post('kit-check', { items: WHOLE_KIT }),
  reportKit: (booking) => booking.report({ category: 'missing_item', items: ['leash'] }),
  reopen: (booking) => booking.reopen(),
  startReturn: (booking) => booking.startReturn(),
  callReturnOff: (booking) => booking.callReturnOff({ neverOpened: true }),
  askForBreak: (booking) => booking.askForBreak(),
  finish: (booking) => booking.post('finish'),
  addTime: (booking) => booking.addTime(30),
  cancel: (booking) => booking.cancel(),
  switchLocker: (booking, locker) => booking.switchTo(locker),
  refundPart: ({ id }) =>
    world.operator.post(`/rentals/${id}/refunds`, { requestId: randomUUID(), amountCents: 700 }),
};

const HAPPENINGS = {
  openDoor: ({ relay }) => relay.openDoor(),
  shutDoor: ({ relay }) => relay.shutDoor(),
  loseContact: ({ relay }) => relay.loseContact(),
  jam: ({ relay }) => (relay.behaviour = 'jammed'),
  loseAnswers: ({ relay }) => (relay.behaviour = 'unacknowledged'),
  mend: ({ relay }) => (relay.behaviour = 'working'),
  goSilent: (locker) => locker.goSilent(),
  unplug: ({ relay }) => relay.unplug(),
  plugIn: ({ relay }) => relay.plugIn(),
  openRemotely: ({ id }) => world.operator.post(`/lockers/${id}/open`),
  reinstate: (locker) => locker.setOutOfService(false),
  waitAMinute: () => world.advanceTimeAndRunJobs(61 * SECOND),
  waitLong: () => world.advanceTimeAndRunJobs(24 * MINUTE),
  restartServer: () => world.restartServer(() => world.clock.advance(3 * MINUTE)),
};

const actions = fc.record({
  name: fc.oneof(
    fc.constantFrom('checkIn', 'shutDoor', 'askForBreak', 'startReturn', 'waitLong'),
    fc.constantFrom(...Object.keys(TAPS)),
    fc.constantFrom(...Object.keys(HAPPENINGS)),
  ),
  booking: fc.constantFrom(0, 0, 0, 1, 2),
  locker: fc.nat(1),
});

async function setUpBeach() {
  const beach = await addBeach(world);
  const lockers = [await addLocker(world, { beach }), await addLocker(world, { beach })];
  const bookAt = async (locker, startAt) =>
    book(world, { renter: await addRenter(world), locker, startAt });
  const first = await bookAt(lockers[0], null);
  const nextStart = roundToNearestMinutes(addMinutes(first.endAt, 15), {
    nearestTo: 15,
    roundingMethod: 'ceil',
  });
  return {
    lockers,
    bookings: [
      first,
      await bookAt(lockers[0], nextStart),
      await bookAt(lockers[1], addHours(nextStart, 1)),
    ],
  };
}

async function act({ lockers, bookings }, { name, booking, locker }) {
  try {
    if (TAPS[name]) await TAPS[name](bookings[booking], lockers[locker]);
    else await HAPPENINGS[name](lockers[locker]);
  } catch (error) {
    const isRefusal = error.status < 500;
    if (!isRefusal) throw error;
  }
}

async function expectSound({ bookings }) {
  const current = await Promise.all(bookings.map((booking) => booking.reload()));
  const lockersInUse = current
    .filter(({ state }) => state === 'active')
    .map(({ lockerId }) => lockerId);
  expect(new Set(lockersInUse).size).toBe(lockersInUse.length);
  for (const booking of current) expect(refundableCents(booking)).toBeGreaterThanOrEqual(0);
}

/** With the lockers connected, even if jammed, renters can end every booking without an operator. */
async function expectAllCanEnd({ lockers, bookings }) {
  world.timeouts.relayAnswerMs = 5000;
  for (const locker of lockers) {
    locker.relay.behaviour = 'jammed';
    await locker.plugIn();
  }
  await world.advanceTimeAndRunJobs(4 * HOUR);
  for (const booking of bookings) {
    for (let tries = 0; tries < 3 && !hasEnded(await booking.reload()); tries += 1) {
      await booking.startReturn();
      await world.advanceTimeAndRunJobs(MINUTE);
    }
    expect(hasEnded(await booking.reload())).toBe(true);
  }
  for (const locker of lockers) await locker.unplug();
}

test('nothing gets two boards out of a locker, refunds above the price or traps a booking', async () => {
  const property = fc.asyncProperty(
    fc.array(actions, { minLength: 25, maxLength: 40 }),
    async (script) => {
      const beach = await setUpBeach();
      world.timeouts.relayAnswerMs = 200;
      for (const action of script) {
        await act(beach, action);
        await expectSound(beach);
      }
      await expectAllCanEnd(beach);
      // A transition that the table refuses while a door signal is handled would show only here.
      expect(world.logLines.filter((line) => line.includes('AssertionError'))).toEqual([]);
    },
  );
  await fc.assert(property, {
    numRuns: Number(process.env.LIFECYCLE_RUNS ?? 8),
    endOnFailure: true,
  });
}, 300_000);
