import { eventually } from '@paddlehatch/dev';

import { freshApp } from './support/freshApp';
import { expectNoText, expectText, tap } from './support/gestures';

const { app } = freshApp();

test('explains before the phone asks for anything', async () => {
  Object.assign(app.phone.permissions, { location: 'askable', notifications: 'askable' });
  await app.launchWithBooking();
  await tap('Open locker');
  await expectText('Before we open it');
  expect(app.phone.permissions.location).toBe('askable');

  await tap('Continue');
  await expectText('Scan the code');

  expect(app.phone.permissions).toMatchObject({ location: 'granted', notifications: 'granted' });
});

test.each([
  ['denied', 'Location is not allowed'],
  ['approximate', 'Location is only approximate'],
  ['switchedOff', 'Location is switched off'],
])('location that is %s is named, with a way to Settings', async (access, message) => {
  app.phone.permissions.location = access;
  await app.launchWithBooking();
  await tap('Open locker');
  await expectText(message);
  await tap('Open Settings');
  expect(app.phone.settingsOpened).toBe(1);
});

test('with background location and the camera denied, check-in still works', async () => {
  Object.assign(app.phone.permissions, { background: 'denied', camera: 'denied' });
  await app.launchWithBooking();
  await tap('Open locker');
  await tap('Skip');

  await expectText('Take your kit');
  expect(app.phone.isTracking).toBe(false);
});

test('without background location, distance control is off but warns while on screen', async () => {
  app.phone.permissions.background = 'denied';
  await app.launchAfloat();
  await expectText('Distance control is off');
  await app.paddleTo(420);
  expect(app.notifiedTitles()).toEqual(['You are near the limit']);
});

test('tracking that cannot start is shown as distance control being off', async () => {
  app.phone.canTrack = false;
  await app.launchAfloat();
  await expectText('Distance control is off');
});

test('allowing background location in Settings starts tracking on coming back', async () => {
  app.phone.permissions.background = 'denied';
  await app.launchAfloat();
  await tap('Open Settings');
  await app.phone.setScreenOn(false);
  app.phone.permissions.background = 'granted';
  await app.phone.setScreenOn(true);

  await expectNoText('Distance control is off');
  expect(await eventually(() => app.phone.isTracking)).toBe(true);
});

test('with notifications refused, On Water says so and the alarm still sounds', async () => {
  app.phone.permissions.notifications = 'denied';
  await app.launchAfloat();
  await expectText('Notifications are off');
  await app.paddleTo(520);
  expect(app.phone.alarms).toBe(1);
});

test('on a phone that was never asked, On Water asks instead of pointing to Settings', async () => {
  Object.assign(app.phone.permissions, { location: 'askable', background: 'askable' });
  await app.launchAfloat();
  await tap('Allow');
  expect(await eventually(() => app.phone.isTracking)).toBe(true);
});
