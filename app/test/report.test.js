import { screen } from '@testing-library/react-native';

import { cameraPhoto } from '../../server/test/support/photos';
import { freshApp } from './support/freshApp';
import { button, choose, tap, text, type } from './support/gestures';

const { world, app } = freshApp();

beforeEach(async () => {
  app.phone.photo = { uri: 'file:///photo.jpg', base64: await cameraPhoto() };
  await app.launchWithBooking();
  await tap('Report issue');
  await choose('Damage');
  await type('What happened?', 'A crack');
});

test('a report is sent with its photo, and the renter is back where they were', async () => {
  await tap('Take photo');
  await button('Remove the photo');
  await tap('Send report');

  await button('Open locker');
  expect(await world.openReports()).toMatchObject([
    { category: 'damage', text: 'A crack', photoUrl: expect.any(String) },
  ]);
});

test('a send whose reply is lost keeps the draft, and sending again files it once', async () => {
  app.link.beforeReply = () => Promise.reject(new Error('Lost'));
  await tap('Send report');
  await text('No connection — try again.');
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('A crack');

  app.link.beforeReply = () => {};
  await tap('Send report');

  await text('Report sent. Thank you');
  expect(await world.openReports()).toHaveLength(1);
});

test('a text past 500 characters is counted and refused, not cut', async () => {
  await type('What happened?', 'a'.repeat(501));
  await tap('Send report');
  await text('Keep it to 500 characters.');
  expect(await text('501 / 500')).toBeOnTheScreen();
});

test('going back asks before the draft is lost', async () => {
  await tap('Back');
  await tap('Discard');
  expect(await button('Open locker')).toBeOnTheScreen();
});

test('a camera that is refused is named, with a way to Settings', async () => {
  app.phone.permissions.camera = 'denied';
  await tap('Take photo');
  expect(await button('Open Settings')).toBeOnTheScreen();
});

test('what is added after a lost reply is not lost', async () => {
  app.link.beforeReply = () => Promise.reject(new Error('Lost'));
  await tap('Send report');
  await text('No connection — try again.');
  app.link.beforeReply = () => {};
  await type('What happened?', 'It is sinking');
  await tap('Send report');

  await text('Report sent. Thank you');
  expect((await world.openReports())[0].text).toBe('It is sinking');
});
