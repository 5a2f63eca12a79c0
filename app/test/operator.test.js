import { MINUTE } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';

import { addOperator } from '../../server/src/controllers/roles';
import { bodyOf } from '../../server/test/support/callers';
import { freshApp } from './support/freshApp';
import { button, choose, gone, goTo, tap, text, toggle, type } from './support/gestures';

const { world, app } = freshApp();

async function openOperatorTab(list) {
  await app.launchAs(world.operator);
  await goTo('Operator');
  if (list) await choose(list);
}

test('a renter sees no Operator tab', async () => {
  await app.launchAs(world.renter);
  expect(await screen.findAllByRole('tab')).toHaveLength(3);
});

test('someone who is made an operator gets the tab without signing in again', async () => {
  await addOperator(world.server.context, world.renter);
  await app.launchAs(world.renter);
  expect(await screen.findByRole('tab', { name: 'Operator' })).toBeOnTheScreen();
});

test('Today follows who goes out and how far, live', async () => {
  await openOperatorTab('Afloat');
  await text('0 on the water');

  await (await world.goOut()).upload(world.positionAt(610));

  await text('1 on the water');
  await text(/610 m out · heard/);
  await text('Beyond the limit');
  expect(app.notifiedTitles()).toEqual(['Beyond the limit']);
});

test('turning the flag red says who will be recalled, then who has been reached', async () => {
  const booking = await world.goOut();
  await openOperatorTab();
  await choose('Red flag · Cala Serena');
  await text('1 renter will be recalled with an alarm.');
  await type('Wind (kn)', '17,6');
  await tap('Set the red flag');

  await text('Not reached');
  await booking.post('recall', { status: 'acknowledged' });

  await text('Acknowledged');
  expect((await booking.now()).beach).toMatchObject({ flag: 'red', windKn: 18 });
});

test('taking a locker out of service names the bookings that it touches', async () => {
  await world.book({ startAt: '2027-07-11T10:00:00+02:00' });
  await openOperatorTab('Lockers');
  await toggle('Out of service');
  await text('Sun 11 Jul, 10:00–11:00');
  await tap('Take out of service');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('a locker is opened remotely after a confirmation', async () => {
  await openOperatorTab('Lockers');
  await tap('Cala Serena · Locker 1');
  await tap('Open remotely');
  await tap('Open the door');
  expect(await text('Door open')).toBeOnTheScreen();
});

test('a report is resolved', async () => {
  await (await world.goOut()).report({ category: 'damage', text: 'A crack' });
  await openOperatorTab('Reports');
  await text('A crack');
  await tap('Resolve');
  expect(await text('No open reports')).toBeOnTheScreen();
});

test('a refund is approved with one tap', async () => {
  const booking = await world.goOut();
  await booking.report({ category: 'damage', items: ['board'] });
  await booking.cancel();
  await openOperatorTab();
  world.server.jobs.start();
  await tap('Approve');

  await gone('Refund to approve');
  expect((await booking.now()).refunds[0].status).toMatch(/pending|succeeded/);
});

test('a rental is found by phone, closed, and refunded with the prorated amount suggested', async () => {
  await world.goOut({ hours: 2 });
  await world.book({
    renter: await world.addRenter({ name: 'Noor' }),
    locker: await world.addLocker(),
  });
  world.clock.skip(30 * MINUTE);
  await openOperatorTab();
  await tap('Find a rental');
  await type('Email or phone', '612 34 56');
  await tap('Ana Ruiz');
  await tap('Close for the renter');
  await tap('Close the rental');
  await text('Returned');

  await tap('Refund');
  expect(Number(screen.getByLabelText('Amount in EUR').props.value)).toBeCloseTo(18, 0);
  await type('Amount in EUR', '7,50');
  await tap('Send the refund');

  expect(await text('€7.50 refund on its way')).toBeOnTheScreen();
});

test('a beach is added from where the operator stands', async () => {
  await openOperatorTab();
  await tap('Add a beach');
  await type('Name', 'Playa del Faro');
  await tap('Use my position');
  await screen.findByDisplayValue(/^39\.500/);
  await type('Price an hour', '14,50');
  await tap('Save');

  await button('Playa del Faro');
  const { beaches } = await bodyOf(world.operator.get('/beaches?search=faro'));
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
  world.relayAt((await text(/\/relay\//)).props.children);
  await tap('Done');
  await button('Edit beach');
  await tap('Back');

  expect(await text('2 / 2')).toBeOnTheScreen();
});
