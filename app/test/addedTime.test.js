import { addRenter, book, TEST_CARDS } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { typeCard } from './support/flows';
import { freshApp } from './support/freshApp';
import { choose, expectText, findButton, tap } from './support/gestures';

const { world, app } = freshApp();
const reminderTime = () => new Date(app.phone.scheduled.get('endingSoon')?.at ?? 0).toISOString();

// From 10:00 to 11:00.
let booking;
beforeEach(async () => {
  booking = await app.launchAfloat();
});

test('an hour is added from On Water', async () => {
  await tap('Add time');
  await choose(/\+1 hour/);
  await typeCard();
  await tap('Pay €12');
  await expectText('left, until 12:00');
});

test('the 15-minute reminder opens the offer', async () => {
  await app.letTimePass(45 * MINUTE);
  app.phone.tapNotification(app.phone.tray.get('endingSoon'));
  await expectText('Until 11:30');
});

test('a decline leaves the end as it was', async () => {
  await tap('Add time');
  await typeCard(TEST_CARDS.declined);
  await tap('Pay €6');

  await expectText(/^Your card was declined/);
  await expectText('left, until 11:00');
});

test('a bank check leads back to the water, with the new end', async () => {
  await tap('Add time');
  await typeCard(TEST_CARDS.bankCheck);
  await tap('Pay €6');
  await findButton('Continue');
  world.gateway.answerBankCheck([...world.gateway.payments.keys()].at(-1), true);

  await expectText('left, until 11:30');
});

test('time that cannot be had says why, and until when the locker is free', async () => {
  await book(world, { renter: await addRenter(world), startAt: '2027-07-10T11:30:00+02:00' });
  await tap('Add time');
  await expectText('The locker is booked after you. It is free until 11:15.');
});

test('a locked phone moves its reminder to the new end', async () => {
  app.link.cutSockets();
  await app.phone.setScreenOn(false);
  await booking.addTime(60);
  await app.paddleTo(100);

  expect(reminderTime()).toBe('2027-07-10T09:45:00.000Z');
});
