import { addLocker, addRenter, book, goOut } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { cancelForRefund, switchToLocker } from './support/flows';
import { freshApp } from './support/freshApp';
import { expectText, findButton, goTo, tap } from './support/gestures';

const { world, app } = freshApp();

describe.each([
  ['Locker offline', () => world.locker.unplug()],
  ['Locker out of service', () => world.locker.setOutOfService(true)],
])('“%s”', (problem, breakLocker) => {
  beforeEach(async () => {
    await addLocker(world);
    await book(world, { startAt: '2027-07-10T11:00:00+02:00' });
    await app.launchAs(world.renter);
    await goTo('Bookings');
    await breakLocker();
  });

  test('shows in the list', async () => {
    await expectText(problem);
  });

  test('makes another locker the main button, before the walk', async () => {
    await tap(/Today 11:00/);
    await switchToLocker('Locker 2');
    await expectText('Locker 2 is yours now');
  });
});

describe('a board that is still out', () => {
  let late;
  beforeEach(async () => {
    late = await goOut(world, { renter: await addRenter(world) });
    await book(world, { startAt: '2027-07-10T11:15:00+02:00' });
    await world.advanceTimeAndRunJobs(90 * MINUTE);
    await app.launchAs(world.renter);
    await tap(/^Check-in is open/);
    await expectText('The last renter has not brought the board back yet.');
  });

  test('can be given up for a refund', async () => {
    await cancelForRefund();
    await expectText('€12 refund on its way');
  });

  test('is announced when it is back, with what the wait is worth', async () => {
    await late.bringBack();
    await expectText(/^You get €3 back for the wait/);
    expect(await findButton('Open locker')).toBeEnabled();
  });
});

test('a reservation is still shown after a restart with no signal', async () => {
  await app.launchWithBooking();
  app.setOnline(false);
  app.restart();
  await tap(/^Check-in is open/);
  await expectText(/^Reserved · Today 10:00–11:00/);
});
