import { HOUR, MINUTE } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { eventually } from '../../server/test/support/waiting';
import { freshApp } from './support/freshApp';
import { goTo, tap, text } from './support/gestures';

const { world, app } = freshApp();
let booking;
beforeEach(async () => {
  booking = await app.launchAfloat();
});

test('420 m brings a warning and 520 m an alarm', async () => {
  await app.paddleTo(380, 420, 470);
  await text('You are near the limit');
  expect(app.notifiedTitles()).toEqual(['You are near the limit']);

  await app.paddleTo(520);
  await text('20 m past the limit');

  expect(app.notifiedTitles()).toEqual(['You are near the limit', 'Turn back now']);
  expect(app.phone.alarms).toBe(1);
});

test('a screen reader hears the alarm', async () => {
  await app.paddleTo(520);
  await text('Head south-west');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Turn back now');
});

test('a break opens the locker, and the next trip out is warned again', async () => {
  await app.paddleTo(420, 30);
  await tap('Open locker again');
  await text('The door is open');
  await world.shutDoor();
  await tap('Continue');
  await app.paddleTo(420);

  await text('420 m');
  expect(app.phone.notified).toHaveLength(2);
  expect(await booking.now()).toMatchObject({ state: 'active' });
});

test('with no location, the door’s code opens the locker again', async () => {
  app.phone.permissions.location = 'switchedOff';
  await tap('Open locker again');
  await text('Tap to scan');
  expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();

  app.phone.scan(world.locker.code);

  expect(await text('The door is open')).toBeOnTheScreen();
});

test('a red flag recalls the renter, and the operator learns that they are heading back', async () => {
  await world.setFlag('red');
  await text('Return to shore');
  await tap('I’m heading back');

  await eventually(async () => (await booking.now()).recall === 'acknowledged');
  expect(app.notifiedTitles()).toEqual(['Red flag: return to shore']);
});

test('a yellow flag asks calmly, and the locker still opens for their things', async () => {
  await world.setFlag('yellow');
  await tap('Get my things');

  await text('The door is open');
  expect([app.notifiedTitles(), app.phone.alarms]).toEqual([['Yellow flag'], 0]);
});

test('after a restart with no signal, the app opens on the rental and can call for help', async () => {
  await app.paddleTo(240);
  app.kill();
  app.setOnline(false);
  app.launch();

  await text('No signal');
  await tap('Get help');
  await text('39.5011 N, 2.7524 E');
  await tap('Call 112');
  await tap('Call the operator');

  expect(app.phone.dialled).toEqual(['112', '+34600111222']);
});

test('a poor fix shows “Weak GPS” and sounds no alarm', async () => {
  world.clock.skip(MINUTE);
  await app.standAt(540, { accuracyM: 200 });
  await text('Weak GPS');
  expect(app.phone.notified).toEqual([]);
});

test('when the time is up, only Return & close opens the door', async () => {
  world.clock.skip(HOUR + 5 * MINUTE);
  await text('Your time is up');
  expect(await eventually(() => !screen.queryByText('Open locker again'))).toBe(true);
});

test('the rental is one tap from any tab', async () => {
  await tap('Back');
  await goTo('Map');
  await tap(/^On the water/);
  expect(await text('from the locker')).toBeOnTheScreen();
});

test('a tapped alarm opens On Water from any screen', async () => {
  await tap('Back');
  await goTo('Profile');
  await app.paddleTo(520);
  app.phone.tapNotification(app.phone.notified[0]);
  expect(await text('20 m past the limit')).toBeOnTheScreen();
});

test('when the operator closes the rental, tracking and reminders stop', async () => {
  await world.operator.post(`/rentals/${booking.id}/close`);

  await text('The operator closed this rental for you.');
  expect([app.phone.isTracking, app.phone.scheduled.size]).toEqual([false, 0]);
});
