import { MINUTE } from '@paddlehatch/rules';

import { eventually } from '../../server/test/support/waiting';
import { freshApp } from './support/freshApp';
import { choose, tap, text } from './support/gestures';

const { world, app } = freshApp();

async function openLocker() {
  await tap('Open locker');
  await tap('Skip');
}

async function cancelForRefund() {
  await tap('Cancel for a refund');
  await tap('Cancel the booking');
}

async function collectKit() {
  await app.launchWithBooking();
  await openLocker();
  await tap('Everything is here');
  await text('The door is open');
  await world.shutDoor();
  await tap('Continue');
}

test('a first-timer collects the kit, shuts the door and is briefed', async () => {
  await collectKit();
  await text('Stay within 500 m');
  await tap('Got it');
  expect(await text('from the locker')).toBeOnTheScreen();
});

test('someone who has rented before goes straight to the water', async () => {
  await world.bringBack(await world.goOut());
  await collectKit();
  expect(await text('from the locker')).toBeOnTheScreen();
});

describe('a locker that does not respond', () => {
  beforeEach(async () => {
    await app.launchWithBooking();
    world.locker.relay.unplug();
    await world.lockerBecomes({ online: false });
    await openLocker();
    await text('Locker not responding');
  });

  test('can be tried again', async () => {
    world.locker.relay.plugIn();
    await world.lockerBecomes({ online: true });
    await tap('Try again');
    expect(await text('Locker 1 is open')).toBeOnTheScreen();
  });

  test('can be swapped for a free one', async () => {
    await world.addLocker();
    await tap('Switch locker');
    await tap('Locker 2');
    await openLocker();
    expect(await text('Locker 2 is open')).toBeOnTheScreen();
  });

  test('can be given up for a refund', async () => {
    await cancelForRefund();
    expect(await text('€12 refund on its way')).toBeOnTheScreen();
  });
});

test('a door that opens after “not responding” moves the renter on and starts tracking', async () => {
  await app.launchWithBooking();
  world.locker.relay.behaviour = 'silent';
  await openLocker();
  await text('Locker not responding');

  world.locker.relay.openDoor();

  await text('Take your kit');
  expect(await eventually(() => app.phone.isTracking)).toBe(true);
});

test('a door that never moves is retried, and then ends in a full refund', async () => {
  await app.launchWithBooking();
  world.locker.relay.behaviour = 'jammed';
  await openLocker();
  await tap('The door didn’t open');
  await cancelForRefund();
  await text('Booking cancelled');
  await world.runJobs();

  expect(await text('€12 refunded')).toBeOnTheScreen();
  expect(world.locker.relay.unlocks).toBe(2);
});

test('a board that is still out is named before the renter taps, with a refund to take', async () => {
  await world.goOut({ renter: await world.addRenter() });
  await world.book({ startAt: '2027-07-10T11:30:00+02:00' });
  await world.skip(90 * MINUTE);
  await app.launchAs(world.renter);
  await tap(/^Check-in is open/);

  await text('The last renter has not brought the board back yet.');
  await cancelForRefund();

  expect(await text('€12 refund on its way')).toBeOnTheScreen();
});

test('a missing paddle is reported, and a refund is asked for', async () => {
  await app.launchWithBooking();
  await openLocker();
  await text('Locker 1 is open');
  await tap('Paddle');
  await choose('Missing item');
  await tap('Send report');
  await cancelForRefund();

  expect(await text('€12 refund requested')).toBeOnTheScreen();
  expect(await world.openReports()).toMatchObject([{ items: ['paddle'] }]);
});

test('a renter who missed the kit check can go back to it', async () => {
  await app.launchAfloat();
  await tap('Check your kit');
  expect(await text('Take your kit')).toBeOnTheScreen();
});
