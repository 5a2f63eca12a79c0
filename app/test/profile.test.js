import { addTerms, book, createGate, goOut } from '@paddlehatch/dev';
import { fireEvent, screen } from '@testing-library/react-native';

import { freshApp } from './support/freshApp';
import {
  expectText,
  findButton,
  goTo,
  ONE_PLACE,
  tap,
  tapInOnePlace,
  type,
} from './support/gestures';

const { world, app } = freshApp();
const IN_TWO_DAYS = { startAt: '2027-07-12T10:00:00+02:00' };

async function openFromProfile(name) {
  await app.launchAs(world.renter);
  await goTo('Profile');
  await tap(name);
}

test('changed details show on the profile', async () => {
  await openFromProfile('Your details');
  await type('Mobile number', '0044 7911 123456');
  await tap('Children: one more');
  await tap('Save');
  await expectText('+44 7911 123456 · 2 adults, 1 child');
});

test('a phone number that cannot be dialled is refused beside its field', async () => {
  await openFromProfile('Your details');
  await type('Mobile number', '1234');
  await tap('Save');
  await expectText(/^Enter the whole number/);
});

test('the payment history shows a refund under its payment', async () => {
  await (await book(world, IN_TWO_DAYS)).cancel();
  await world.runJobs();
  await openFromProfile('Payment history');
  await expectText('€12 refunded');
});

test('new Terms can be read and accepted', async () => {
  await addTerms(world, { version: '2' });
  await openFromProfile('Terms and Conditions');
  await expectText('The Terms, version 2.');
  await tap('Accept the new Terms');

  await expectText(/^Accepted on/);
  expect(await world.renter.get('/me')).toMatchObject({ termsVersion: '2' });
});

test('hosted Terms open in the browser', async () => {
  await addTerms(world, {
    version: '2',
    text: 'See the site.',
    url: 'https://paddlehatch.example/terms',
  });
  await openFromProfile('Terms and Conditions');
  await tap('Read them online');
  expect(app.phone.pagesOpened).toEqual(['https://paddlehatch.example/terms']);
});

test('deleting data shows what is refunded, asks again, refunds it and signs out', async () => {
  await book(world, IN_TWO_DAYS);
  await openFromProfile('Delete my data');
  await expectText('€12');
  await tap('Delete my data');
  await tap('Delete for good');

  await findButton('Continue with email');
  await world.runJobs();
  expect(world.gateway.refunded).toHaveLength(1);
});

test('data cannot be deleted while a board is out', async () => {
  await goOut(world);
  await openFromProfile('Delete my data');
  await expectText('Return your board first.');
  expect(await findButton('Delete my data')).toBeDisabled();
});

test('a list that is loading shows a placeholder', async () => {
  await app.launchAs(world.renter);
  await goTo('Profile');
  app.link.beforeRequest = createGate().pass;
  await tap(/^Payments/);
  expect(await screen.findByLabelText(/^Loading/)).toBeBusy();
});

test('the second tap of a double tap does not close the sheet that the first has opened', async () => {
  await app.launchAs(world.renter);
  await goTo('Profile');
  app.timeouts.doubleTapMs = 60_000;
  await tapInOnePlace('Sign out');

  const outside = await screen.findByTestId('outside the sheet', { includeHiddenElements: true });
  fireEvent.press(outside, { nativeEvent: ONE_PLACE });

  expect(await findButton('Close')).toBeOnTheScreen();
});
