import { eventually } from '@paddlehatch/dev';
import { HOUR, MINUTE, pointFrom } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { freshApp } from './support/freshApp';
import { expectText, goTo, tap } from './support/gestures';

const { world, app } = freshApp();
let booking;
beforeEach(async () => {
  booking = await app.launchAfloat();
});

test('420 m brings a warning and 520 m an alarm', async () => {
  await app.paddleTo(380, 420, 470);
  await expectText('You are near the limit');
  expect(app.notifiedTitles()).toEqual(['You are near the limit']);

  await app.paddleTo(520);
  await expectText('20 m past the limit');

  expect(app.notifiedTitles()).toEqual(['You are near the limit', 'Turn back now']);
  expect(app.phone.alarms).toBe(1);
});

test('a screen reader hears the alarm', async () => {
  await app.paddleTo(520);
  await expectText('Head south-west');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Turn back now');
});

test('a break opens the locker, and the next trip out is warned again', async () => {
  await app.paddleTo(420, 30);
  await tap('Open locker');
  await expectText('The door is open');
  await world.locker.shutDoor();
  await app.paddleTo(420);

  await expectText('420 m');
  expect(app.phone.notified).toHaveLength(2);
  expect(await booking.reload()).toMatchObject({ state: 'active' });
});

test('with no location, the door’s code opens the locker again', async () => {
  app.phone.permissions.location = 'switchedOff';
  await tap('Open locker');
  await expectText('Tap to scan');
  expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();

  app.phone.scan(world.locker.code);

  await expectText('The door is open');
});

test('a poor fix from 40 km away is refused before the code is asked for', async () => {
  app.phone.position = { ...pointFrom(world.locker, 40_000), accuracyM: 101 };
  await tap('Open locker');
  await expectText(/^You are 40.0 km away/);
});

test('a red flag recalls the renter, and the operator learns that they are heading back', async () => {
  await world.beach.setFlag('red');
  await expectText('Return to shore');
  await tap('I’m heading back');

  await eventually(async () => (await booking.reload()).recall === 'acknowledged');
  expect(app.notifiedTitles()).toEqual(['Red flag: return to shore']);
});

test('a yellow flag asks calmly', async () => {
  await world.beach.setFlag('yellow');
  await expectText('Conditions are changing. Please make your way in.');
  expect([app.notifiedTitles(), app.phone.alarms]).toEqual([['Yellow flag'], 0]);
});

test('under a yellow flag the locker still opens for their things', async () => {
  await world.beach.setFlag('yellow');
  await tap('Get my things');
  await expectText('The door is open');
});

test('after a restart with no signal, the app opens on the rental and can call for help', async () => {
  await app.paddleTo(240);
  app.kill();
  app.setOnline(false);
  app.launch();

  await expectText('No signal');
  await tap('Help');
  await expectText('39.5011 N, 2.7524 E');
  await tap('Call 112');
  await tap('Call the operator');

  expect(app.phone.dialled).toEqual(['112', '+34600111222']);
});

test('a poor fix shows “Weak GPS” and sounds no alarm', async () => {
  world.clock.advance(MINUTE);
  await app.standAt(540, { accuracyM: 200 });
  await expectText('Weak GPS');
  expect(app.phone.notified).toEqual([]);
});

test('when the time is up, only Return & close opens the door', async () => {
  world.clock.advance(HOUR + 5 * MINUTE);
  await expectText('Your time is up');
  expect(await eventually(() => !screen.queryByText('Open locker'))).toBe(true);
});

test('the rental is one tap from any tab', async () => {
  await tap('Back');
  await goTo('Map');
  await tap(/^On the water/);
  await expectText('from the locker');
});

test('a tapped alarm opens On Water from any screen', async () => {
  await tap('Back');
  await goTo('Profile');
  await app.paddleTo(520);
  app.phone.tapNotification(app.phone.notified[0]);
  await expectText('20 m past the limit');
});

test('when the operator closes the rental, tracking and reminders stop', async () => {
  await world.operator.post(`/rentals/${booking.id}/close`);

  await expectText('The operator closed this rental for you.');
  expect([app.phone.isTracking, app.phone.scheduled.size]).toEqual([false, 0]);
});
