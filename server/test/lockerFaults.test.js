import {
  addBeach,
  addLocker,
  addRenter,
  book,
  eventually,
  freshWorld,
  goOut,
  refusalOf,
  WHOLE_KIT,
} from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

const world = freshWorld();

describe('a lock that answers while the door stays shut', () => {
  let booking;
  beforeEach(async () => {
    booking = await book(world);
    world.locker.relay.behaviour = 'jammed';
    await booking.checkIn();
    await booking.reopen();
    world.clock.advance(MINUTE);
  });

  test('gives no refund to someone who cancels and then pulls the released door', async () => {
    await booking.reopen();
    world.timeouts.doorOpensMs = 1000;
    setTimeout(() => world.locker.relay.openDoor(), 200);
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });

  test('puts a refund to the operator if the renter gives up by returning instead', async () => {
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await booking.startReturn();
      await world.advanceTimeAndRunJobs(MINUTE);
    }
    expect(await booking.reload()).toMatchObject({ refunds: [{ status: 'awaiting_approval' }] });
  });

  test('ends in a full refund with nobody’s approval', async () => {
    expect(await booking.cancel()).toMatchObject({ state: 'refunded_cancel' });
    await world.runJobs();
    expect(world.gateway.refunded).toMatchObject([{ amountCents: 1200 }]);
  });

  test('files a fault and takes the locker out of service', async () => {
    await booking.cancel();
    expect(await world.operator.openReports()).toMatchObject([{ category: 'locker_fault' }]);
    expect(await world.locker.reload()).toMatchObject({ state: 'out_of_service' });
  });

  test('gives no refund once the door has been seen open', async () => {
    await booking.reopen();
    await world.locker.openDoor();
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });

  test('gives no refund once the renter has said that they have the kit', async () => {
    await booking.post('kit-check', { items: WHOLE_KIT });
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });
});

describe('a locker that does not respond', () => {
  test('is refunded at once when no unlock ever left the server', async () => {
    const booking = await book(world);
    await world.locker.unplug();
    await refusalOf(booking.checkIn());

    expect(await booking.cancel()).toMatchObject({
      state: 'refunded_cancel',
      refunds: [{ status: 'pending', amountCents: 1200 }],
    });
  });
});

describe('a locker that goes dark with the unlock on its way', () => {
  let booking;
  beforeEach(async () => {
    booking = await book(world);
    const { relay } = world.locker;
    world.locker.goSilent();
    const unplugged = eventually(() => relay.unlocks).then(() => relay.unplug());
    await Promise.all([refusalOf(booking.checkIn()), unplugged]);
    await world.locker.waitFor({ online: false });
    await world.advanceTimeAndRunJobs(MINUTE);
  });

  test('alerts the operator, since the renter may have the board', async () => {
    expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'unlock_unconfirmed' }]);
  });

  test('is refunded only with approval, and goes out of service', async () => {
    expect(await booking.cancel()).toMatchObject({
      refunds: [{ status: 'awaiting_approval' }],
      locker: { state: 'out_of_service' },
    });
  });

  test('still needs approval after a switch to another locker', async () => {
    await booking.post('switch', { lockerId: (await addLocker(world)).id });
    await world.advanceTimeAndRunJobs(31 * MINUTE);
    expect(await booking.reload()).toMatchObject({ refunds: [{ status: 'awaiting_approval' }] });
  });
});

describe('when the last renter is still out', () => {
  let late;
  let next;
  beforeEach(async () => {
    late = await goOut(world, { renter: await addRenter(world) });
    next = await book(world, { startAt: '2027-07-10T11:30:00+02:00' });
    await world.advanceTimeAndRunJobs(90 * MINUTE);
  });

  test('the door stays shut', async () => {
    expect(await refusalOf(next.checkIn())).toBe('board_still_out');
    expect(world.locker.relay.doorClosed).toBe(true);
  });

  test('only working, free lockers on the same beach are offered', async () => {
    const free = await addLocker(world);
    await book(world, { locker: await addLocker(world), renter: await addRenter(world) });
    await addLocker(world, { beach: await addBeach(world, { name: 'Playa del Faro' }) });

    const { lockers } = await world.renter.get(`/bookings/${next.id}/alternatives`);

    expect(lockers).toMatchObject([{ id: free.id }]);
  });

  test('the renter can switch and open the other locker', async () => {
    const free = await addLocker(world);
    await next.post('switch', { lockerId: free.id });

    expect(await next.checkIn()).toMatchObject({ state: 'active', lockerId: free.id });
    expect(free.relay.unlocks).toBe(1);
  });

  test('a switch to a locker that is booked is refused', async () => {
    const taken = await addLocker(world);
    await book(world, { locker: taken, renter: await addRenter(world) });
    expect(await refusalOf(next.post('switch', { lockerId: taken.id }))).toBe('slot_taken');
  });

  test('the renter can cancel for a refund', async () => {
    expect(await next.cancel()).toMatchObject({ state: 'refunded_cancel' });
  });

  test('giving up is never a no-show, even if the board comes back in time', async () => {
    await world.advanceTimeAndRunJobs(20 * MINUTE);
    await late.bringBack();
    await world.advanceTimeAndRunJobs(11 * MINUTE);
    expect(await next.reload()).toMatchObject({ state: 'refunded_cancel' });
  });
});

test('a renter is told when their locker goes out of service', async () => {
  await book(world, { startAt: '2027-07-10T11:00:00+02:00' });
  await world.locker.setOutOfService(true);
  await world.runJobs();

  const subjects = world.inbox.mailsTo(world.renter.email).map((mail) => mail.subject);
  expect(subjects).toContain('Your locker is out of service');
});

test('a renter whose locker works cannot switch', async () => {
  const booking = await book(world);
  const { id: lockerId } = await addLocker(world);
  expect(await refusalOf(booking.post('switch', { lockerId }))).toBe('cannot_switch');
});
