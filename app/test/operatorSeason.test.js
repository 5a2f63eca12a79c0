import { book, cameraPhoto, goOut } from '@paddlehatch/dev';
import { HOUR } from '@paddlehatch/rules';
import { revokeOperatorRole } from '@paddlehatch/server/src/domain/accounts.js';
import { screen } from '@testing-library/react-native';

import { freshApp } from './support/freshApp';
import {
  choose,
  expectNoText,
  expectText,
  findButton,
  tap,
  tapInOnePlace,
  type,
} from './support/gestures';

const { world, app } = freshApp();
const bookTomorrow = () => book(world, { startAt: '2027-07-11T10:00:00+02:00' });

test('tomorrow’s booking is found under Booked, and cancelled with a reason', async () => {
  const booking = await bookTomorrow();
  await app.launchOperatorTab('Booked');
  await tap('10 Jul 2027');
  await type('Calendar', '2027-07-11');
  await tap('10:00–11:00 · Ana Ruiz');
  await tap('Cancel and refund');
  await type('Reason, which renters see', 'A regatta');
  await tap('Cancel the booking');

  await expectText('€12 refund on its way');
  expect(await booking.reload()).toMatchObject({ endNote: 'A regatta' });
});

test('the flag’s sheet says how many are booked today', async () => {
  await book(world, { startAt: '2027-07-10T15:00:00+02:00' });
  await app.launchOperatorTab('Beaches');
  await choose('Red flag · Cala Serena');
  await expectText('1 booking is still to come today');
});

test('closing a beach counts those who are booked first', async () => {
  await book(world, { startAt: '2027-07-10T15:00:00+02:00' });
  await app.launchOperatorTab('Beaches');
  await tap('Cala Serena');
  await tap('Close for some days');
  await type('Reason, which renters see', 'Jellyfish');
  await tap('Close the beach');
  await expectText('1 booking falls on these days');
  await tap('Refund and close');

  await expectText('Closed from Sat 10 Jul to Sat 10 Jul');
});

test('a renter reads why a beach is closed', async () => {
  await world.operator.put(`/beaches/${world.beach.id}/closure`, {
    from: '2027-07-10',
    until: '2027-07-20',
    reason: 'Jellyfish',
  });
  await app.launchAs(world.renter);
  await tap(/Closed until Tue 20 Jul/);
  await expectText('Jellyfish');
});

test('closing a rental asks whether the kit is back', async () => {
  await goOut(world);
  await app.launchOperatorTab('Afloat');
  await tap(/^Ana Ruiz/);
  await tap('Close for the renter');
  expect(await findButton('Close the rental')).toBeDisabled();

  await choose('It is not back');
  await tap('Close the rental');
  await expectText('Kit not returned');
});

test('an alert about a report opens that report', async () => {
  await (
    await goOut(world)
  ).report({ category: 'safety', text: 'Glass', photo: await cameraPhoto() });
  await app.launchOperatorTab('Afloat');
  await tap(/^Safety report/);
  expect(await screen.findByLabelText('The report’s photo')).toBeOnTheScreen();
});

test('a double tap on Resolve resolves nothing yet', async () => {
  await (await goOut(world)).report({ category: 'other' });
  await app.launchOperatorTab('Reports');
  await tapInOnePlace('Resolve');
  await tapInOnePlace('Mark as resolved');

  expect(await findButton('Mark as resolved', { busy: false })).toBeOnTheScreen();
  expect(await world.operator.openReports()).toHaveLength(1);
});

test('both of two operators’ edits to one beach are kept', async () => {
  await app.launchOperatorTab('Beaches');
  await tap('Cala Serena');
  await tap('Edit beach');
  await type('Name', 'Cala Nova');
  await world.beach.edit({ maxDistanceM: 300 });
  await tap('Save');
  await screen.findByDisplayValue('300');
  await tap('Save');

  await findButton('Edit beach');
  expect(await world.operator.get(`/beaches/${world.beach.id}`)).toMatchObject({
    name: 'Cala Nova',
    maxDistanceM: 300,
  });
});

test('a beach that is saved again after a lost reply is added once', async () => {
  await app.launchOperatorTab('Beaches');
  await tap('Add a beach');
  for (const [label, text] of Object.entries({
    Name: 'Es Trenc',
    Latitude: '39.3',
    Longitude: '2.9',
    'Price an hour': '12',
  })) {
    await type(label, text);
  }
  app.link.beforeReply = ({ method }) => method === 'POST' && Promise.reject(new Error('Lost'));
  await tap('Save');
  await expectText('No connection — try again.');
  app.link.beforeReply = () => {};
  await tap('Save');

  await findButton('Add a beach');
  expect((await world.operator.get('/beaches')).beaches).toHaveLength(2);
});

describe('under Edit locker', () => {
  beforeEach(async () => {
    await app.launchOperatorTab('Lockers');
    await tap('Locker 1');
    await tap('Edit locker');
  });

  test('a new relay address can be closed only by “Done”', async () => {
    await tap('New relay address');
    await tap('Replace the address');
    await findButton('Done');
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('the locker is retired', async () => {
    await tap('Retire this locker');
    await tap('Retire it for good');
    await expectText('This locker is retired.');
  });
});

test('a removed operator loses the rental that they had open', async () => {
  await goOut(world);
  await app.launchOperatorTab('Afloat');
  await tap(/^Ana Ruiz/);
  await expectText('renter@example.com');

  await revokeOperatorRole(world.db, world.operator.email);

  await expectNoText('renter@example.com');
});

test('Today follows the day past midnight', async () => {
  await book(world);
  app.timeouts.slowPollMs = 200;
  await app.launchOperatorTab('Afloat');
  await expectText(/lockers free · €12$/);
  world.clock.advance(15 * HOUR);
  await expectText(/lockers free$/);
});

test('Takings shows the month, and mails its spreadsheet', async () => {
  await book(world);
  await app.launchOperatorTab('Afloat');
  await tap('Takings');
  await screen.findByLabelText('Sat 10 Jul · €12');
  await tap('Email me the spreadsheet');
  await expectText('The spreadsheet is on its way');
});
