import { eventually } from '@paddlehatch/dev';
import { MINUTE, SECOND } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { freshApp } from './support/freshApp';
import { choose, expectNoText, expectText, findButton, tap, tick, type } from './support/gestures';

const { world, app } = freshApp();

let booking;
beforeEach(async () => {
  booking = await app.launchAfloat();
  await tap('Return & close');
});

const openToReturn = () => tap('All five are back. Open');

async function shutDoorWhenAsked() {
  await expectText('Waiting for the door');
  await world.locker.shutDoor();
}

test('two taps and the door closing return the booking and free the locker', async () => {
  await openToReturn();
  await shutDoorWhenAsked();

  await expectText('Thanks for paddling');
  expect(await booking.reload()).toMatchObject({
    state: 'returned',
    locker: { state: 'available' },
  });
  await eventually(() => !app.phone.isTracking);
});

test('with the socket down, polling still hears the door', async () => {
  app.link.cutSockets();
  await openToReturn();
  await shutDoorWhenAsked();
  await expectText('Thanks for paddling');
});

test('a door signal that is missing three times files a fault and closes the booking', async () => {
  await openToReturn();
  for (let attempt = 1; attempt <= 3; attempt += 1) {
    await expectText('Waiting for the door');
    await world.advanceTimeAndRunJobs(MINUTE);
    if (attempt < 3) {
      await expectText('Door not closed — push firmly');
      await tap('Try again');
    }
  }

  await expectText(/we ended your rental and reported the fault/);
  expect(await booking.reload()).toMatchObject({ state: 'returned' });
  expect(await world.operator.openReports()).toMatchObject([{ category: 'locker_fault' }]);
});

test('a screen reader hears that the door has not closed', async () => {
  await openToReturn();
  await expectText('Waiting for the door');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await world.advanceTimeAndRunJobs(MINUTE);
  await findButton('Try again');

  const [heard] = await eventually(() => AccessibilityInfo.announceForAccessibility.mock.lastCall);
  expect(heard).toBe('Door not closed — push firmly');
});

test('“Keep paddling” calls the return off', async () => {
  await openToReturn();
  await tap('Keep paddling');
  await expectText('Shut the door');
  await world.locker.shutDoor();
  await expectText('from the locker');
  expect(await booking.reload()).toMatchObject({ state: 'active' });
});

test('a missing item is reported, and the rest is returned', async () => {
  world.clock.advance(30 * MINUTE);
  await tap('Something is missing or damaged');
  await choose('Leash · Missing');
  await type('What happened?', 'It sank');
  await tap('Send report');
  await tap('The rest is here. Open');
  await shutDoorWhenAsked();

  await expectText('Thanks for paddling');
  expect(await world.operator.openReports()).toMatchObject([{ items: ['leash'], text: 'It sank' }]);
});

test('“It never opened” keeps the rental running and offers a call', async () => {
  world.locker.relay.behaviour = 'jammed';
  await openToReturn();
  await tap('It never opened');
  await expectText(/^The locker did not open/);
  await tap('Call the operator');

  expect(app.phone.dialled).toEqual(['+34600111222']);
  expect(await booking.reload()).toMatchObject({ phase: 'out' });
});

test('a try that fails with the screen off brings a notification', async () => {
  await openToReturn();
  await eventually(() => app.phone.scheduled.has('returnFailed'));
  await app.phone.setScreenOn(false);
  app.letTimePass(MINUTE);
  expect(app.notifiedTitles()).toEqual(['Your return is not confirmed']);
});

test('a restart comes back to the door that is being waited for', async () => {
  await openToReturn();
  await expectText('Stow the kit, then shut the door');
  app.restart();
  await expectText('Stow the kit, then shut the door');
});

test('an unreachable locker keeps the booking active and offers a call', async () => {
  await world.locker.unplug();
  await openToReturn();
  await expectText(/^The operator has been alerted/);
  await tap('Call the operator');

  expect(app.phone.dialled).toEqual(['+34600111222']);
  expect(await booking.reload()).toMatchObject({ state: 'active' });
});

test('“Forgot something?” opens the door once more', async () => {
  await openToReturn();
  await shutDoorWhenAsked();
  await tap('Forgot something?');
  await expectText('The door is open');
});

test('an item can be ticked by itself', async () => {
  await tick('Leash');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

test('a break is offered only while over 20 minutes are left', async () => {
  await findButton('Take a break instead');
  world.clock.advance(40 * MINUTE);
  await expectNoText('Take a break instead');
});

test('with no signal the renter keeps the kit, and is told when it is back', async () => {
  app.setOnline(false);
  await openToReturn();
  await expectText('No connection — try again.');
  await expectText(/^Keep the kit with you/);

  app.setOnline(true);
  await app.letTimePass(5 * SECOND);

  await expectText('The signal is back. Try again now.');
});

test('after 5 minutes, something that was forgotten leads to a call', async () => {
  await openToReturn();
  await shutDoorWhenAsked();
  world.clock.advance(6 * MINUTE);
  await tap('Left something? Call');
  expect(app.phone.dialled).toEqual(['+34600111222']);
});

test('a position that has grown too old on its way leads to the scanner', async () => {
  app.link.beforeRequest = ({ url }) => url.endsWith('/return') && world.clock.advance(2 * MINUTE);
  await openToReturn();
  expect(await findButton('Type the code')).toBeOnTheScreen();
});
