import {
  addLocker,
  book,
  eventually,
  freshWorld,
  goOut,
  orderFor,
  refusalOf,
  WHOLE_KIT,
} from '@paddlehatch/dev';
import { HOUR, MINUTE } from '@paddlehatch/rules';

const world = freshWorld();
const alertKinds = async () => (await world.operator.openAlerts()).map((alert) => alert.kind);

describe('the phase', () => {
  test('is null before check-in', async () => {
    expect(await book(world)).toMatchObject({ phase: null });
  });

  test('is “collecting” once the door has opened', async () => {
    const booking = await book(world);
    await booking.checkIn();
    await world.locker.waitFor({ doorClosed: false });
    expect(await booking.reload()).toMatchObject({ phase: 'collecting' });
  });

  test('is “out” after the kit check', async () => {
    const booking = await book(world);
    await booking.checkIn();
    expect(await booking.post('kit-check', { items: WHOLE_KIT })).toMatchObject({ phase: 'out' });
  });

  test('is “out” when the door shuts with nothing reported', async () => {
    const booking = await goOut(world);
    expect(await booking.reload()).toMatchObject({ phase: 'out' });
  });
});

describe('a silent locker whose renter has left', () => {
  let booking;
  beforeEach(async () => {
    booking = await book(world);
    world.locker.goSilent();
    await refusalOf(booking.checkIn());
    world.locker.relay.behaviour = 'working';
    world.timeouts.relayAnswerMs = 5000;
  });

  test('starts no rental when an operator opens it', async () => {
    await world.operator.post(`/lockers/${world.locker.id}/open`);
    await world.locker.waitFor({ doorClosed: false });
    expect(await booking.reload()).toMatchObject({ state: 'reserved' });
  });

  test('starts no rental when it is opened by hand, and the booking is refunded', async () => {
    world.clock.advance(2 * MINUTE);
    await world.locker.openDoor();
    await world.locker.shutDoor();
    expect(await booking.reload()).toMatchObject({ state: 'reserved' });

    await world.advanceTimeAndRunJobs(30 * MINUTE);
    expect(world.gateway.refunded).toMatchObject([{ amountCents: 1200 }]);
  });

  describe('and cancelled', () => {
    const startNow = () => world.renter.post('/bookings', orderFor(world.locker));
    beforeEach(() => booking.cancel());

    test('cannot be started now for 15 minutes', async () => {
      await world.advanceTimeAndRunJobs(14 * MINUTE);
      expect(await refusalOf(startNow())).toBe('locker_unreliable');
      await world.advanceTimeAndRunJobs(MINUTE);
      expect(await startNow()).toMatchObject({ state: 'reserved' });
    });

    test('can be started now once it has opened again', async () => {
      await world.operator.post(`/lockers/${world.locker.id}/open`);
      await world.locker.waitFor({ doorClosed: false });
      expect(await startNow()).toMatchObject({ state: 'reserved' });
    });

    test('goes out of service if that unlock opens it after all', async () => {
      await world.locker.openDoor();
      expect(await world.locker.reload()).toMatchObject({ state: 'out_of_service' });
    });
  });
});

test('an opening that nobody asked for alerts the operator', async () => {
  await world.locker.openDoor();
  expect(await alertKinds()).toEqual(['door_opened_unasked']);
});

describe('a jammed door', () => {
  let booking;
  beforeEach(async () => {
    booking = await book(world, { hours: 3 });
    world.locker.relay.behaviour = 'jammed';
    await booking.checkIn();
  });

  test('leaves the rental in “opening”', async () => {
    expect(await booking.reload()).toMatchObject({ state: 'active', phase: 'opening' });
  });

  test('alerts the operator after 2 minutes', async () => {
    await world.advanceTimeAndRunJobs(MINUTE);
    expect(await alertKinds()).toEqual([]);
    await world.advanceTimeAndRunJobs(MINUTE);
    expect(await alertKinds()).toEqual(['door_still_shut']);
  });

  test('counts as open when the renter says so', async () => {
    expect(await booking.post('door-open')).toMatchObject({ phase: 'collecting' });
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });

  test('needs approval for its refund after 10 minutes', async () => {
    world.clock.advance(2 * HOUR);
    expect(await booking.cancel()).toMatchObject({ refunds: [{ status: 'awaiting_approval' }] });
  });

  test('that is left to its end keeps the rental active, and takes the locker out of service', async () => {
    await world.advanceTimeAndRunJobs(3 * HOUR);
    expect(await booking.reload()).toMatchObject({
      state: 'active',
      refunds: [],
      locker: { state: 'out_of_service' },
    });
  });

  test('can be left for another locker', async () => {
    const other = await addLocker(world);
    expect(await booking.switchTo(other)).toMatchObject({
      state: 'reserved',
      phase: null,
      lockerId: other.id,
    });
  });

  test('goes out of service when it is left, and the operator is alerted', async () => {
    await booking.switchTo(await addLocker(world));
    expect(await world.locker.reload()).toMatchObject({ state: 'out_of_service' });
    expect(await alertKinds()).toEqual(['door_fault']);
  });

  test('can be left only once', async () => {
    const [second, third] = [await addLocker(world), await addLocker(world)];
    second.relay.behaviour = 'jammed';
    await booking.switchTo(second);
    await booking.checkIn();
    expect(await refusalOf(booking.switchTo(third))).toBe('switched_already');
  });
});

describe('while a slow relay is unlocking', () => {
  let booking;
  let other;
  let checkIn;
  beforeEach(async () => {
    booking = await book(world);
    other = await addLocker(world);
    await world.locker.unplug();
    await refusalOf(booking.checkIn());
    await world.locker.plugIn();

    Object.assign(world.locker.relay, { behaviour: 'lagging', lagMs: 300 });
    world.timeouts.doorOpensMs = 1000;
    checkIn = booking.checkIn();
    await eventually(() => world.locker.relay.unlocks);
  });
  afterEach(() => checkIn);

  test.each([
    ['a switch', () => booking.switchTo(other), 'cannot_switch'],
    ['a cancellation', () => booking.cancel(), 'cannot_cancel'],
    ['deleting the account', () => world.renter.delete('/me'), 'board_out'],
  ])('%s waits, and is refused because the door opened', async (_name, act, code) => {
    expect(await refusalOf(act())).toBe(code);
  });
});

test('a locker that has never connected has no slots', async () => {
  const { id: beachId, lat, lon } = world.beach;
  const { id } = await world.operator.post('/lockers', { beachId, lat, lon, name: 'New' });
  const { days, startNow } = await world.renter.get(`/lockers/${id}/slots`);
  expect([startNow, ...days.flatMap((day) => day.slots)]).toEqual([null]);
});
