import { MINUTE } from '@paddlehatch/rules';

import { bodyOf, refusalOf } from './support/callers.js';
import { freshWorld } from './support/freshWorld.js';
import { atOnce, eventually } from './support/waiting.js';

const world = freshWorld();

test('opens the locker and starts the rental', async () => {
  const booking = await world.book();

  expect(await bodyOf(booking.checkIn())).toMatchObject({
    state: 'active',
    locker: { state: 'in_use' },
  });
  expect(world.locker.relay.doorClosed).toBe(false);
});

test('the same scan five times at once gives one unlock and one answer', async () => {
  const booking = await world.book();
  const lockerCode = `https://paddlehatch.example/l/${world.locker.code}\n`;

  const answers = await atOnce(5, () => bodyOf(booking.checkIn({ lockerCode })));

  expect(new Set(answers.map((answer) => `${answer.state} ${answer.checkedInAt}`)).size).toBe(1);
  expect(world.locker.relay.unlocks).toBe(1);
});

test('a neighbour’s code opens nothing and names the renter’s locker', async () => {
  const neighbour = await world.addLocker();
  const booking = await world.book();

  const { body } = await booking.checkIn({ lockerCode: neighbour.code });

  expect(body.message).toBe('That is another locker’s code. Yours is Locker 1.');
  expect(world.locker.relay.unlocks + neighbour.relay.unlocks).toBe(0);
});

test('a restaurant’s link is no locker code', async () => {
  const booking = await world.book();
  const scan = booking.checkIn({ lockerCode: 'https://chiringuito.example/menu' });
  expect(await refusalOf(scan)).toBe('not_a_locker_code');
});

test('refuses to open the locker from 1 km away', async () => {
  const booking = await world.book();

  const { body } = await booking.checkIn({ position: world.positionAt(1000) });

  expect(body.message).toMatch(/^You are 1.0 km away/);
  expect(world.locker.relay.unlocks).toBe(0);
});

test('words a refusal in the caller’s language', async () => {
  const booking = await world.book();
  const request = booking.checkIn({ position: world.positionAt(1000) });

  const { body } = await request.set('Accept-Language', 'de, es-ES;q=0.8, en;q=0.5');

  expect(body.message).toMatch(/^Estás a 1,0 km/);
});

test('an old fix from beside the locker opens nothing, even with the code', async () => {
  const booking = await world.book();
  const position = world.positionAt(5);
  await world.skip(5 * MINUTE);

  const request = booking.checkIn({ position, lockerCode: world.locker.code });

  expect(await refusalOf(request)).toBe('no_fix');
});

test('says when check-in opens, on the beach’s clock', async () => {
  const booking = await world.book({ startAt: '2027-07-10T11:00:00+02:00' });
  expect((await booking.checkIn()).body.message).toBe('Opens at 10:50');
});

test.each(['yellow', 'red'])('stays shut under a %s flag', async (flag) => {
  const booking = await world.book();
  await world.setFlag(flag);
  expect(await refusalOf(booking.checkIn())).toBe('flag_not_green');
});

test('a renter whose last board is still out gets no second one', async () => {
  await world.goOut();
  const locker = await world.addLocker();
  const next = await world.book({ locker, startAt: '2027-07-10T11:15:00+02:00' });
  await world.skip(70 * MINUTE);

  expect(await refusalOf(next.checkIn())).toBe('board_out');
});

test('the door starts the rental when the acknowledgement is lost', async () => {
  const booking = await world.book();
  world.locker.relay.behaviour = 'unacknowledged';
  expect(await bodyOf(booking.checkIn())).toMatchObject({ state: 'active' });
});

test('a door that opens after the request has failed still starts the rental', async () => {
  const booking = await world.book();
  world.locker.relay.behaviour = 'silent';
  expect(await refusalOf(booking.checkIn())).toBe('locker_not_responding');
  expect(await booking.now()).toMatchObject({ state: 'reserved' });

  world.locker.relay.openDoor();
  await world.lockerBecomes({ doorClosed: false });

  expect(await booking.now()).toMatchObject({ state: 'active' });
});

test('an unlock is not kept for a locker that comes back online', async () => {
  const booking = await world.book();
  world.locker.relay.unplug();
  await world.lockerBecomes({ online: false });
  expect(await refusalOf(booking.checkIn())).toBe('locker_not_responding');

  world.locker.relay.plugIn();
  await world.lockerBecomes({ online: true });

  expect(world.locker.relay.unlocks).toBe(0);
});

test('a connection that does not deliver the unlock in time is dropped', async () => {
  const booking = await world.book();
  world.locker.relay.socket.removeAllListeners('close').pause();

  expect(await refusalOf(booking.checkIn())).toBe('locker_not_responding');
  expect(await eventually(async () => !(await world.lockerNow()).online)).toBe(true);
});
