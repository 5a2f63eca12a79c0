import { addLocker, eventually, goOut } from '@paddlehatch/dev';
import { MINUTE, SECOND } from '@paddlehatch/rules';

import { cancelForRefund, openLocker, switchToLocker } from './support/flows';
import { freshApp } from './support/freshApp';
import { expectNoText, expectText, findButton, tap, tapInOnePlace } from './support/gestures';

const { world, app } = freshApp();

async function collectKit() {
  await app.launchWithBooking();
  await openLocker();
  await tap('Everything is here');
  await expectText('The door is open');
  await world.locker.shutDoor();
}

test('a first-timer collects the kit, shuts the door and is briefed', async () => {
  await collectKit();
  await tap('Skip to the end');
  await expectText('Stay within 500 m');
  await tap('Got it');
  await expectText('from the locker');
});

test('someone who has rented before goes straight to the water', async () => {
  await (await goOut(world)).bringBack();
  await collectKit();
  await expectText('from the locker');
});

test('a double tap on Skip does not confirm the kit', async () => {
  app.timeouts.doubleTapMs = 60_000;
  await app.launchWithBooking();
  await tap('Open locker');
  await tapInOnePlace('Skip');
  await tapInOnePlace('Everything is here');

  await tap('Something is missing or damaged');
  await tap('Back');
  await expectText('Take your kit');
  expect(app.link.requests.filter((request) => request.includes('kit-check'))).toEqual([]);
});

test('a door that is left open brings a notice and a notification', async () => {
  await app.launchWithBooking();
  await openLocker();
  await expectText('Take your kit');
  await app.paddleTo(250);
  app.letTimePass(3 * MINUTE);

  await expectText('The door is open');
  expect(app.notifiedTitles()).toContain('Is the door still open?');
});

describe('a locker that does not respond', () => {
  beforeEach(async () => {
    await app.launchWithBooking();
    world.locker.goSilent();
    await openLocker();
    await expectText('Locker not responding');
    world.timeouts.relayAnswerMs = 5000;
  });

  test('can be tried again', async () => {
    world.locker.relay.behaviour = 'working';
    await tap('Try again');
    await expectText('Locker 1 is open');
  });

  test('can be swapped for a free one', async () => {
    await addLocker(world);
    await switchToLocker('Locker 2');
    await openLocker();
    await expectText('Locker 2 is open');
  });

  test('can be given up for a refund', async () => {
    await cancelForRefund();
    await expectText('€12 refund on its way');
  });

  test('moves the renter on and starts tracking if its door opens after all', async () => {
    world.locker.relay.openDoor();
    await expectText('Take your kit');
    expect(await eventually(() => app.phone.isTracking)).toBe(true);
  });
});

describe('a jammed door', () => {
  beforeEach(async () => {
    await addLocker(world);
    await app.launchWithBooking();
    world.locker.relay.behaviour = 'jammed';
    await openLocker();
    await expectText('Pull the door');
    world.clock.advance(5 * SECOND);
    await expectText('The door is still shut');
  });

  test('is still shut after a restart', async () => {
    app.restart();
    await expectText('The door is still shut');
  });

  test('is not listed as a board that is out', async () => {
    await tap('Back');
    expect(await findButton(/^Door still shut · Cala Serena/)).toBeOnTheScreen();
    await expectNoText('Board out');
  });

  test('can be unlocked again', async () => {
    world.locker.relay.behaviour = 'working';
    await tap('Unlock again');
    await expectText('Take your kit');
  });

  test('can be swapped for another locker, which stops the tracking until that one opens', async () => {
    await switchToLocker('Locker 2');
    await findButton('Open locker');
    expect(await eventually(() => !app.phone.isTracking)).toBe(true);

    await openLocker();
    await expectText('Locker 2 is open');
  });

  test('can be given up for a refund', async () => {
    await cancelForRefund();
    await expectText('€12 refund on its way');
  });

  test('gives way to the kit when the renter says that it is open', async () => {
    await tap('It is open');
    await expectText('Take your kit');
  });

  test('brings a notification after 2 minutes', () => {
    app.letTimePass(2 * MINUTE);
    expect(app.notifiedTitles()).toEqual(['The door is still shut']);
  });
});
