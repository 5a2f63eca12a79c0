import { HOUR, MINUTE } from '@paddlehatch/rules';

import { bodyOf, refusalOf } from './support/callers.js';
import { freshWorld } from './support/freshWorld.js';

const world = freshWorld();
let booking;
beforeEach(async () => {
  booking = await world.goOut();
});

async function takeBreak() {
  await bodyOf(booking.reopen());
  await world.lockerBecomes({ doorClosed: false });
  await world.shutDoor();
}

test('breaks after the check-in window never end the booking', async () => {
  await world.skip(40 * MINUTE);
  await takeBreak();
  await takeBreak();
  expect(await booking.now()).toMatchObject({ state: 'active' });
});

test('a red flag, new Terms and a withdrawn locker do not keep a renter from their things', async () => {
  await world.setFlag('red');
  await world.publishTerms('2');
  await world.operator.put(`/lockers/${world.locker.id}/service`, { outOfService: true });

  await bodyOf(booking.reopen());

  expect(world.locker.relay.doorClosed).toBe(false);
});

test('with no fix the door’s code serves, and the log says so', async () => {
  await bodyOf(booking.reopen({ position: null, lockerCode: world.locker.code.toLowerCase() }));

  const { events } = await bodyOf(world.operator.get(`/rentals/${booking.id}`));
  expect(events.find((event) => event.kind === 'reopened').details).toEqual({ by: 'code' });
});

test('the code does not serve a phone that knows it is far away', async () => {
  const request = booking.reopen({
    position: world.positionAt(450),
    lockerCode: world.locker.code,
  });
  expect(await refusalOf(request)).toBe('too_far');
});

test('after the end, only returning opens the door', async () => {
  await world.skip(HOUR + MINUTE);
  expect(await refusalOf(booking.reopen())).toBe('time_is_up');
  expect(await bodyOf(booking.startReturn())).toHaveProperty('returning.failures', 0);
});

describe('something that was left inside', () => {
  beforeEach(() => world.bringBack(booking));

  test('can be fetched for five minutes', async () => {
    await world.skip(4 * MINUTE);
    await takeBreak();
    await world.skip(2 * MINUTE);
    expect(await refusalOf(booking.reopen())).toBe('booking_ended');
  });

  test('cannot be fetched once the next renter has checked in', async () => {
    await world.goOut({ renter: await world.addRenter() });
    expect(await refusalOf(booking.reopen())).toBe('next_renter_in');
  });
});
