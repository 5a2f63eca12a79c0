import { addRenter, addTerms, freshWorld, goOut, refusalOf } from '@paddlehatch/dev';
import { HOUR, MINUTE } from '@paddlehatch/rules';

const world = freshWorld();
let booking;
beforeEach(async () => {
  booking = await goOut(world);
});

async function reopenAndShut() {
  await booking.reopen();
  await world.locker.waitFor({ doorClosed: false });
  await world.locker.shutDoor();
}

test('breaks after the check-in window never end the booking', async () => {
  await world.advanceTimeAndRunJobs(40 * MINUTE);
  await reopenAndShut();
  await reopenAndShut();
  expect(await booking.reload()).toMatchObject({ state: 'active' });
});

test('a red flag, new Terms and a withdrawn locker do not keep a renter from their things', async () => {
  await world.beach.setFlag('red');
  await addTerms(world, { version: '2' });
  await world.locker.setOutOfService(true);

  await booking.reopen();

  expect(world.locker.relay.doorClosed).toBe(false);
});

test('with no fix the door’s code serves, and the log says so', async () => {
  await booking.reopen({ position: null, lockerCode: world.locker.code.toLowerCase() });

  const { events } = await world.operator.get(`/rentals/${booking.id}`);
  expect(events.find((event) => event.kind === 'reopened').details).toEqual({ by: 'code' });
});

test('the code does not serve a phone that knows it is far away', async () => {
  const request = booking.reopen({
    position: world.locker.positionAt(450),
    lockerCode: world.locker.code,
  });
  expect(await refusalOf(request)).toBe('too_far');
});

test.each([
  [40_000, 101],
  [800, 500],
])(
  'the code does not serve from %i m with a fix that is accurate to %i m',
  async (metres, accuracyM) => {
    const position = { ...world.locker.positionAt(metres), accuracyM };
    expect(await refusalOf(booking.reopen({ position, lockerCode: world.locker.code }))).toBe(
      'too_far',
    );
  },
);

test('the code serves when the fix’s error could bring the phone near', async () => {
  const position = { ...world.locker.positionAt(600), accuracyM: 500 };
  await booking.reopen({ position, lockerCode: world.locker.code });
  expect(world.locker.relay.unlocks).toBe(2);
});

test('after the end, only returning opens the door', async () => {
  await world.advanceTimeAndRunJobs(HOUR + MINUTE);
  expect(await refusalOf(booking.reopen())).toBe('time_is_up');
  expect(await booking.startReturn()).toHaveProperty('returning.failures', 0);
});

describe('something that was left inside', () => {
  beforeEach(() => booking.bringBack());

  test('can be fetched for five minutes', async () => {
    await world.advanceTimeAndRunJobs(4 * MINUTE);
    await reopenAndShut();
    await world.advanceTimeAndRunJobs(2 * MINUTE);
    expect(await refusalOf(booking.reopen())).toBe('booking_ended');
  });

  test('cannot be fetched once the next renter has checked in', async () => {
    await goOut(world, { renter: await addRenter(world) });
    expect(await refusalOf(booking.reopen())).toBe('next_renter_in');
  });
});
