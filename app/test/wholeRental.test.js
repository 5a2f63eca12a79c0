// Runs under both phone presets.
import { enterCard, skipLesson } from './support/flows';
import { freshApp } from './support/freshApp';
import { expectText, tap } from './support/gestures';

const { world, app } = freshApp();

test('a renter books, collects the kit, paddles and returns it', async () => {
  await app.launchAs(world.renter);
  await tap(/^Cala Serena · Locker 1 · /);
  await tap('Book');
  await enterCard();
  await tap('Pay €12');

  await tap('Open locker');
  await tap('Skip');
  await tap('Everything is here');
  await expectText('The door is open');
  await world.locker.shutDoor();
  await skipLesson();

  await app.paddleTo(240);
  await expectText('240 m');
  await app.paddleTo(20);

  await tap('Return & close');
  await tap('All five are back. Open');
  await expectText('Waiting for the door');
  await world.locker.shutDoor();
  await expectText('Thanks for paddling');
});
