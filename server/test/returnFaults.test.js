import { eventually, freshWorld, goOut, refusalOf } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

const world = freshWorld();
let booking;
beforeEach(async () => {
  booking = await goOut(world);
});

async function tryAndWait() {
  await booking.startReturn();
  await world.advanceTimeAndRunJobs(MINUTE);
}

describe('a door that never opens for the return', () => {
  beforeEach(() => {
    world.locker.relay.behaviour = 'jammed';
  });

  test('leaves the rental running and raises “locked out” when the renter says so', async () => {
    await booking.startReturn();
    expect(await booking.callReturnOff({ neverOpened: true })).toMatchObject({ phase: 'out' });
    expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'renter_locked_out' }]);
  });

  test('ends the rental on the third try, with an alert that it was never seen open', async () => {
    for (let tries = 0; tries < 3; tries += 1) await tryAndWait();

    expect(await booking.reload()).toMatchObject({ state: 'returned' });
    expect(world.inbox.mailsTo(world.operator.email)[0].text).toContain('never seen open');
  });
});

test.each([
  ['goes offline', () => world.locker.unplug()],
  ['stops answering', () => world.locker.goSilent()],
])('tries count when the door has opened and the locker then %s', async (_name, losePower) => {
  await booking.startReturn();
  await world.locker.waitFor({ doorClosed: false });
  await losePower();
  await world.advanceTimeAndRunJobs(MINUTE);

  await tryAndWait();
  await tryAndWait();

  expect(await booking.reload()).toMatchObject({ state: 'returned', endReason: 'door_not_closed' });
});

test('a return whose answer is lost is ended by the door opening and shutting', async () => {
  world.locker.goSilent();
  await refusalOf(booking.startReturn());
  await world.locker.openDoor();
  await world.locker.shutDoor();
  expect(await booking.reload()).toMatchObject({ state: 'returned' });
});

test('a return goes through when the server is stopped during its unlock', async () => {
  const { relay } = world.locker;
  Object.assign(relay, { behaviour: 'lagging', lagMs: 300 });
  const reply = booking.startReturn();
  await eventually(() => relay.unlocks === 2);

  await Promise.all([reply, world.restartServer(() => relay.shutDoor())]);
  await world.locker.waitFor({ doorClosed: true });

  expect(await booking.reload()).toMatchObject({ state: 'returned' });
});

test('a door that reads open, unknown and shut ends the return', async () => {
  await booking.startReturn();
  await world.locker.waitFor({ doorClosed: false });
  world.locker.relay.loseContact();
  await world.locker.waitFor({ doorClosed: null });
  await world.locker.shutDoor();
  expect(await booking.reload()).toMatchObject({ state: 'returned' });
});

test('a door that is found open on reconnecting belongs to the return, minutes later too', async () => {
  world.locker.goSilent();
  await refusalOf(booking.startReturn());
  await world.locker.unplug();
  world.locker.relay.openDoor();
  world.clock.advance(5 * MINUTE);

  await world.locker.plugIn();
  await world.locker.shutDoor();

  expect(await booking.reload()).toMatchObject({ state: 'returned' });
});

test('a contact that bounces as the door opens ends nothing', async () => {
  const { relay } = world.locker;
  world.timeouts.doorSettlesMs = 1000;
  await booking.startReturn();
  relay.shutDoor();
  relay.openDoor();
  // States are handled in order, so the bounce has been once this one has.
  relay.loseContact();
  await world.locker.waitFor({ doorClosed: null });

  expect(await booking.reload()).toMatchObject({ state: 'active', phase: 'returning' });
});
