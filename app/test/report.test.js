import { cameraPhoto, eventually } from '@paddlehatch/dev';
import { act, screen } from '@testing-library/react-native';

import { freshApp } from './support/freshApp';
import { choose, expectText, findButton, tap, type } from './support/gestures';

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
  await findButton('Remove the photo');
  await tap('Send report');

  await findButton('Open locker');
  expect(await world.operator.openReports()).toMatchObject([
    { category: 'damage', text: 'A crack', photoUrl: expect.any(String) },
  ]);
});

test('a send whose reply is lost keeps the draft, and sending again files it once', async () => {
  app.link.beforeReply = () => Promise.reject(new Error('Lost'));
  await tap('Send report');
  await expectText('No connection — try again.');
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('A crack');

  app.link.beforeReply = () => {};
  await tap('Send report');

  await expectText('Report sent. Thank you');
  expect(await world.operator.openReports()).toHaveLength(1);
});

test('a text past 500 characters is counted and refused, not cut', async () => {
  await type('What happened?', 'a'.repeat(501));
  await tap('Send report');
  await expectText('Keep it to 500 characters.');
  await expectText('501 / 500');
});

test('going back asks before the draft is lost', async () => {
  await tap('Back');
  expect(app.phone.question.title).toBe('Leave without saving?');
  act(() => app.phone.question.onConfirm());
  expect(await findButton('Open locker')).toBeOnTheScreen();
});

test('a camera that is refused is named, with a way to Settings', async () => {
  app.phone.permissions.camera = 'denied';
  await tap('Take photo');
  expect(await findButton('Open Settings')).toBeOnTheScreen();
});

test('what is added after a lost reply goes into the same report', async () => {
  app.link.beforeReply = () => Promise.reject(new Error('Lost'));
  await tap('Send report');
  await expectText('No connection — try again.');
  app.link.beforeReply = () => {};
  await type('What happened?', 'It is sinking');
  await tap('Send report');

  await expectText('Report sent. Thank you');
  expect(await world.operator.openReports()).toMatchObject([{ text: 'It is sinking' }]);
});

test('the draft is kept through a restart', async () => {
  await eventually(() => JSON.stringify(app.phone.disk).includes('A crack'));
  app.restart();
  await tap(/^Check-in is open/);
  await tap('Report issue');
  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('A crack');
});
