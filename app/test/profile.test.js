import { bodyOf } from '../../server/test/support/callers';
import { freshApp } from './support/freshApp';
import { button, goTo, tap, text, type } from './support/gestures';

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
  expect(await text('+44 7911 123456 · 2 adults, 1 child')).toBeOnTheScreen();
});

test('a phone number that cannot be dialled is refused beside its field', async () => {
  await openFromProfile('Your details');
  await type('Mobile number', '1234');
  await tap('Save');
  expect(await text(/^Enter the whole number/)).toBeOnTheScreen();
});

test('the payment history shows a refund under its payment', async () => {
  await (await world.book(IN_TWO_DAYS)).cancel();
  await world.runJobs();
  await openFromProfile('Payment history');
  expect(await text('€12 refunded')).toBeOnTheScreen();
});

test('new Terms can be read and accepted', async () => {
  await world.publishTerms('2');
  await openFromProfile('Terms and Conditions');
  await text('The Terms, version 2.');
  await tap('Accept the new Terms');

  await text(/^Accepted on/);
  expect(await bodyOf(world.renter.get('/me'))).toMatchObject({ termsVersion: '2' });
});

test('hosted Terms open in the browser', async () => {
  await world.publishTerms('2', 'See the site.', 'https://paddlehatch.example/terms');
  await openFromProfile('Terms and Conditions');
  await tap('Read them online');
  expect(app.phone.pagesOpened).toEqual(['https://paddlehatch.example/terms']);
});

test('deleting data shows what is refunded, asks again, refunds it and signs out', async () => {
  await world.book(IN_TWO_DAYS);
  await openFromProfile('Delete my data');
  await text('€12');
  await tap('Delete my data');
  await tap('Delete for good');

  await button('Continue with email');
  await world.runJobs();
  expect(world.gateway.refunded).toHaveLength(1);
});

test('data cannot be deleted while a board is out', async () => {
  await world.goOut();
  await openFromProfile('Delete my data');
  await text('Return your board first.');
  expect(await button('Delete my data')).toBeDisabled();
});
