import { addOperator, book, connectRelay, goOut } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import { screen, waitFor } from '@testing-library/react-native';

import { freshApp } from './support/freshApp';
import {
  choose,
  expectNoText,
  expectText,
  findButton,
  tap,
  toggle,
  type,
} from './support/gestures';

const { world, app } = freshApp();

const openOperatorTab = (list = 'Beaches') => app.launchOperatorTab(list);

test('a renter sees no Operator tab', async () => {
  await app.launchAs(world.renter);
  expect(await screen.findAllByRole('tab')).toHaveLength(3);
});

test('someone who is made an operator gets the tab without signing in again', async () => {
  await addOperator(world, world.renter.email);
  await app.launchAs(world.renter);
  expect(await screen.findByRole('tab', { name: 'Operator' })).toBeOnTheScreen();
});

test('Today follows who goes out and how far, live', async () => {
  await openOperatorTab('Afloat');
  await expectText('0 people out');

  await (await goOut(world)).upload(world.locker.positionAt(610));

  await expectText('2 people out');
  await expectText(/^610 m, steady/);
  await expectText('Beyond the limit');
  expect(app.notifiedTitles()).toEqual(['Beyond the limit']);
});

describe('turning the flag red', () => {
  let booking;
  beforeEach(async () => {
    booking = await goOut(world);
    await openOperatorTab();
    await choose('Red flag · Cala Serena');
  });

  test('first says who will be recalled', async () => {
    await expectText('1 renter will be recalled with an alarm.');
  });

  test('saves the wind, typed with a decimal comma', async () => {
    await type('Wind (kn)', '17,6');
    await tap('Set the red flag');
    await expectText('Not reached');
    expect((await booking.reload()).beach).toMatchObject({ flag: 'red', windKn: 18 });
  });

  test('keeps the last wind when its fields are left empty', async () => {
    await world.operator.put(`/beaches/${world.beach.id}/flag`, { flag: 'green', windKn: 9 });
    await tap('Set the red flag');
    await expectText('Not reached');
    expect((await booking.reload()).beach).toMatchObject({ flag: 'red', windKn: 9 });
  });

  test('then follows who has been reached', async () => {
    await tap('Set the red flag');
    await expectText('Not reached');
    await booking.post('recall', { status: 'acknowledged' });
    await expectText('Acknowledged');
  });
});

test('taking a locker out of service names the bookings that it touches', async () => {
  await book(world, { startAt: '2027-07-11T10:00:00+02:00' });
  await openOperatorTab('Lockers');
  await tap('Locker 1');
  await toggle('Out of service');
  // Once on the screen, and once in the sheet.
  await waitFor(() => expect(screen.getAllByText('Sun 11 Jul, 10:00–11:00')).toHaveLength(2));
  await tap('Take out of service');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('a locker is opened remotely after a confirmation', async () => {
  await openOperatorTab('Lockers');
  await tap('Locker 1');
  await tap('Open remotely');
  await tap('Open the door');
  await expectText('Door open');
});

test('a report is resolved', async () => {
  await (await goOut(world)).report({ category: 'damage', text: 'A crack' });
  await openOperatorTab('Reports');
  await expectText('A crack');
  await tap('Resolve');
  await tap('Mark as resolved');
  await expectText('No open reports');
});

test('a refund is approved with one tap', async () => {
  const booking = await goOut(world);
  await booking.report({ category: 'damage', items: ['board'] });
  await booking.cancel();
  await openOperatorTab();
  world.server.jobs.start();
  await tap('Approve');

  await expectNoText('Refund to approve');
  expect((await booking.reload()).refunds[0].status).toMatch(/pending|succeeded/);
});

test('a rental is found by its renter’s phone', async () => {
  await book(world);
  await openOperatorTab();
  await tap('Find a rental');
  await type('Name, email, phone or reference', '612 34 56');
  expect(await findButton(/^Ana Ruiz/)).toBeOnTheScreen();
});

describe('a rental of two hours, half an hour in', () => {
  beforeEach(async () => {
    await goOut(world, { hours: 2 });
    world.clock.advance(30 * MINUTE);
    await openOperatorTab('Afloat');
    await tap(/^Ana Ruiz/);
  });

  test('can be closed for the renter', async () => {
    await tap('Close for the renter');
    await choose('It is back');
    await tap('Close the rental');
    await expectText('Returned');
  });

  test('has the unused time suggested as its refund', async () => {
    await tap('Refund');
    expect(screen.getByLabelText('Amount in EUR')).toHaveDisplayValue('18.00');
  });

  test('can be refunded another amount', async () => {
    await tap('Refund');
    await type('Amount in EUR', '7,50');
    await tap('Send the refund');
    await expectText('€7.50 refund on its way');
  });
});

test('a beach is added from where the operator stands', async () => {
  await openOperatorTab();
  await tap('Add a beach');
  await type('Name', 'Playa del Faro');
  await tap('Use my position');
  await screen.findByDisplayValue(/^39\.500/);
  await type('Price an hour', '14,50');
  await tap('Save');

  await findButton('Playa del Faro');
  const { beaches } = await world.operator.get('/beaches?search=faro');
  expect(beaches).toMatchObject([
    { hourlyRateCents: 1450, flag: 'red', timeZone: 'Europe/Madrid' },
  ]);
});

test('a new locker’s relay address is shown once, and it works', async () => {
  await openOperatorTab();
  await tap('Cala Serena');
  await tap('Add a locker');
  await type('Name', 'Locker 2');
  await type('Latitude', '39,501');
  await type('Longitude', '2.751');
  await tap('Save');
  connectRelay(world, (await screen.findByText(/\/relay\//)).props.children);
  await tap('Done');
  await findButton('Edit beach');
  await tap('Back');

  await expectText(/2 of 2 lockers free/);
});
