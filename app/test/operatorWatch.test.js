import { randomUUID } from 'node:crypto';

import { goOut } from '@paddlehatch/dev';
import { screen } from '@testing-library/react-native';

import { RangeDial } from '../src/components/drawings/RangeDial';
import { freshApp } from './support/freshApp';
import { expectText, findButton, goTo, tap } from './support/gestures';

const { world, app } = freshApp();
let booking;

async function watchRental() {
  booking = await goOut(world);
  await booking.paddleTo(100);
  await app.launchAs(world.operator);
  await goTo('Operator');
  await tap(/^Ana Ruiz · 2 people/);
  await expectText('100 m');
}

test('an open rental follows a drift inside and beyond the limit', async () => {
  await watchRental();
  await booking.paddleTo(300);
  await expectText('300 m');
  await expectText('moving away');

  await booking.paddleTo(540, 2200);
  await expectText('2.2 km');
  await expectText('39.5099 N, 2.7722 E');

  await booking.paddleTo(1900);
  await expectText('coming back');
});

test('the position that is shared is the newest', async () => {
  await watchRental();
  await booking.paddleTo(540);
  await expectText('540 m');
  await tap('Share position');
  expect(app.phone.shared[0]).toContain('39.5024 N, 2.7555 E\n540 m north-east of Cala Serena');
});

test('“I’m on it” tells the renter that their call was seen', async () => {
  await watchRental();
  await booking.post('help', { requestId: randomUUID() });
  await tap('I’m on it');
  await findButton('Dismiss');
  expect((await booking.reload()).help.seenAt).not.toBeNull();
});

test('offline, the screen says how old it is', async () => {
  await watchRental();
  app.setOnline(false);
  expect(await screen.findAllByText(/^Last updated: /)).not.toEqual([]);
});

test('in a build with no map, the dial shows the rental', async () => {
  app.phone.device.AreaMapCanvas = null;
  await watchRental();
  expect(screen.UNSAFE_getAllByType(RangeDial)[0].props.dots).toMatchObject([{ distanceM: 100 }]);
});

test('every urgent alert is on Today, and the tab counts them', async () => {
  booking = await goOut(world);
  await booking.paddleTo(540);
  await booking.post('help', { requestId: randomUUID() });
  await app.launchAs(world.operator);
  await screen.findByLabelText('2 urgent alerts');
  await goTo('Operator');

  await expectText('Help asked · Ana Ruiz');
  await expectText('Beyond the limit · Ana Ruiz');
});
