import { addRenter, book, eventually, freshWorld, goOut } from '@paddlehatch/dev';
import { HOUR } from '@paddlehatch/rules';

import { listenLive } from './support/liveListener.js';

const world = freshWorld();

test('the map does not say which doors stand open', async () => {
  await world.locker.openDoor();
  expect(JSON.stringify(await world.renter.get('/lockers'))).not.toContain('door');
});

test('nor do its live events', async () => {
  const heard = await listenLive(world.server, (await addRenter(world)).token);
  await (await book(world)).checkIn();
  await eventually(() => heard.lockers.flat().some(({ state }) => state === 'in_use'));
  expect(JSON.stringify(heard.lockers)).not.toContain('door');
});

test('nor does a booking for tomorrow', async () => {
  const booking = await book(world, { startAt: '2027-07-11T10:00:00+02:00' });
  await world.locker.openDoor();
  expect((await booking.reload()).locker.doorClosed).toBe(booking.locker.doorClosed);
});

test('nor does a past rental', async () => {
  const booking = await goOut(world);
  await booking.bringBack();
  world.clock.advance(HOUR);
  await world.locker.openDoor();
  expect((await booking.reload()).locker.doorClosed).toBe(true);
});
