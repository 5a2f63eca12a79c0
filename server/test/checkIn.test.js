import {
  addLocker,
  atOnce,
  book,
  eventually,
  freshWorld,
  goOut,
  refusalOf,
} from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

const world = freshWorld();

test('opens the locker and starts the rental', async () => {
  const booking = await book(world);

  expect(await booking.checkIn()).toMatchObject({
    state: 'active',
    locker: { state: 'in_use' },
  });
  expect(world.locker.relay.doorClosed).toBe(false);
});

test('the same scan five times at once gives one unlock and one answer', async () => {
  const booking = await book(world);
  const lockerCode = `https://paddlehatch.example/l/${world.locker.code}\n`;

  const answers = await atOnce(5, () => booking.checkIn({ lockerCode }));

  expect(new Set(answers.map((answer) => `${answer.state} ${answer.checkedInAt}`)).size).toBe(1);
  expect(world.locker.relay.unlocks).toBe(1);
});

test('a neighbour’s code opens nothing and names the renter’s locker', async () => {
  const neighbour = await addLocker(world);
  const booking = await book(world);

  await expect(booking.checkIn({ lockerCode: neighbour.code })).rejects.toThrow(
    'That is not the code on Locker 1.',
  );
  expect(world.locker.relay.unlocks + neighbour.relay.unlocks).toBe(0);
});

test('a restaurant’s link is no locker code', async () => {
  const booking = await book(world);
  const scan = booking.checkIn({ lockerCode: 'https://chiringuito.example/menu' });
  expect(await refusalOf(scan)).toBe('not_a_locker_code');
});

test('refuses to open the locker from 1 km away', async () => {
  const booking = await book(world);

  await expect(booking.checkIn({ position: world.locker.positionAt(1000) })).rejects.toThrow(
    /^You are 1.0 km away/,
  );
  expect(world.locker.relay.unlocks).toBe(0);
});

test('words a refusal in the caller’s language', async () => {
  const renter = world.renter.withHeaders({ 'Accept-Language': 'de, es-ES;q=0.8, en;q=0.5' });
  const booking = await book(world, { renter });

  await expect(booking.checkIn({ position: world.locker.positionAt(1000) })).rejects.toThrow(
    /^Estás a 1,0 km/,
  );
});

test('an old fix from beside the locker opens nothing, even with the code', async () => {
  const booking = await book(world);
  const position = world.locker.positionAt(5);
  await world.advanceTimeAndRunJobs(5 * MINUTE);

  const request = booking.checkIn({ position, lockerCode: world.locker.code });

  expect(await refusalOf(request)).toBe('no_fix');
});

test('says when check-in opens, on the beach’s clock', async () => {
  const booking = await book(world, { startAt: '2027-07-10T11:00:00+02:00' });
  await expect(booking.checkIn()).rejects.toThrow('Opens at 10:50');
});

test.each(['yellow', 'red'])('stays shut under a %s flag', async (flag) => {
  const booking = await book(world);
  await world.beach.setFlag(flag);
  expect(await refusalOf(booking.checkIn())).toBe('flag_not_green');
});

test('a renter whose last board is still out gets no second one', async () => {
  await goOut(world);
  const locker = await addLocker(world);
  const next = await book(world, { locker, startAt: '2027-07-10T11:15:00+02:00' });
  await world.advanceTimeAndRunJobs(70 * MINUTE);

  expect(await refusalOf(next.checkIn())).toBe('board_out');
});

test('the door starts the rental when the acknowledgement is lost', async () => {
  const booking = await book(world);
  world.locker.relay.behaviour = 'unacknowledged';
  expect(await booking.checkIn()).toMatchObject({ state: 'active' });
});

test('a door that opens after the request has failed still starts the rental', async () => {
  const booking = await book(world);
  world.locker.goSilent();
  expect(await refusalOf(booking.checkIn())).toBe('locker_not_responding');
  expect(await booking.reload()).toMatchObject({ state: 'reserved' });

  await world.locker.openDoor();

  expect(await booking.reload()).toMatchObject({ state: 'active' });
});

test('an unlock is not kept for a locker that comes back online', async () => {
  const booking = await book(world);
  await world.locker.unplug();
  expect(await refusalOf(booking.checkIn())).toBe('locker_not_responding');

  await world.locker.plugIn();

  expect(world.locker.relay.unlocks).toBe(0);
});

test('a connection that does not deliver the unlock in time is dropped', async () => {
  const booking = await book(world);
  world.locker.goSilent();
  world.locker.relay.socket.removeAllListeners('close').pause();

  expect(await refusalOf(booking.checkIn())).toBe('locker_not_responding');
  expect(await eventually(async () => !(await world.locker.reload()).online)).toBe(true);
});
