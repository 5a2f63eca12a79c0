// Runs under both phone presets.
import { TEST_CARDS } from '@paddlehatch/dev';

import { freshApp } from './support/freshApp';
import { expectText, tap, tick, type } from './support/gestures';

const { world, app } = freshApp();

test('a renter books, collects the kit, paddles and returns it', async () => {
  await app.launchAs(world.renter);
  await tap(/^Cala Serena · Locker 1 · /);
  await tap('Book');
  await tick('Together we weigh 150 kg or less');
  await tap('Continue to payment');
  await type('Card number', TEST_CARDS.paid);
  await type('Expiry', '12/35');
  await type('Security code', '123');
  await tap('Pay €12');

  await tap('Open locker');
  await tap('Skip');
  await tap('Everything is here');
  await expectText('The door is open');
  await world.locker.shutDoor();
  await tap('Got it');

  await app.paddleTo(240);
  await expectText('240 m');
  await app.paddleTo(20);

  await tap('Return & close');
  for (const item of ['Board', 'Paddle', 'Life jacket', 'Dry bag', 'Leash']) await tick(item);
  await tap('Open the locker to return');
  await expectText('Waiting for the door');
  await world.locker.shutDoor();
  await expectText('Thanks for paddling');
});
