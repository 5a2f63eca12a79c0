import { addLocker, addRenter, book, eventually, goOut } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { freshApp } from './support/freshApp';
import { choose, expectText, tap } from './support/gestures';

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
  await expectText('The door is open');
  await world.locker.shutDoor();
  await tap('Continue');
}

test('a first-timer collects the kit, shuts the door and is briefed', async () => {
  await collectKit();
  await expectText('Stay within 500 m');
  await tap('Got it');
  await expectText('from the locker');
});

test('someone who has rented before goes straight to the water', async () => {
  await (await goOut(world)).bringBack();
  await collectKit();
  await expectText('from the locker');
});

describe('a locker that does not respond', () => {
  beforeEach(async () => {
    await app.launchWithBooking();
    await world.locker.unplug();
    await openLocker();
    await expectText('Locker not responding');
  });

  test('can be tried again', async () => {
    await world.locker.plugIn();
    await tap('Try again');
    await expectText('Locker 1 is open');
  });

  test('can be swapped for a free one', async () => {
    await addLocker(world);
    await tap('Switch locker');
    await tap('Locker 2');
    await openLocker();
    await expectText('Locker 2 is open');
  });

  test('can be given up for a refund', async () => {
    await cancelForRefund();
    await expectText('€12 refund on its way');
  });
});

test('a door that opens after “not responding” moves the renter on and starts tracking', async () => {
  await app.launchWithBooking();
  world.locker.relay.behaviour = 'silent';
  await openLocker();
  await expectText('Locker not responding');

  world.locker.relay.openDoor();

  await expectText('Take your kit');
  expect(await eventually(() => app.phone.isTracking)).toBe(true);
});

test('a door that never moves is retried, and then ends in a full refund', async () => {
  await app.launchWithBooking();
  world.locker.relay.behaviour = 'jammed';
  await openLocker();
  await tap('The door didn’t open');
  await cancelForRefund();
  await expectText('Booking cancelled');
  await world.runJobs();

  await expectText('€12 refunded');
  expect(world.locker.relay.unlocks).toBe(2);
});

test('a board that is still out is named before the renter taps, with a refund to take', async () => {
  await goOut(world, { renter: await addRenter(world) });
  await book(world, { startAt: '2027-07-10T11:30:00+02:00' });
  await world.advanceTimeAndRunJobs(90 * MINUTE);
  await app.launchAs(world.renter);
  await tap(/^Check-in is open/);

  await expectText('The last renter has not brought the board back yet.');
  await cancelForRefund();

  await expectText('€12 refund on its way');
});

test('a missing paddle is reported, and a refund is asked for', async () => {
  await app.launchWithBooking();
  await openLocker();
  await expectText('Locker 1 is open');
  await tap('Paddle');
  await choose('Missing item');
  await tap('Send report');
  await cancelForRefund();

  await expectText('€12 refund requested');
  expect(await world.operator.openReports()).toMatchObject([{ items: ['paddle'] }]);
});

test('a renter who missed the kit check can go back to it', async () => {
  await app.launchAfloat();
  await tap('Check your kit');
  await expectText('Take your kit');
});
