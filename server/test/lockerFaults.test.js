import { MINUTE } from '@paddlehatch/rules';

import { bodyOf, refusalOf } from './support/callers.js';
import { freshWorld } from './support/freshWorld.js';
import { eventually } from './support/waiting.js';
import { WHOLE_KIT } from './support/World.js';

const world = freshWorld();

describe('a lock that answers while the door stays shut', () => {
  let booking;
  beforeEach(async () => {
    booking = await world.book();
    world.locker.relay.behaviour = 'jammed';
    await bodyOf(booking.checkIn());
    await bodyOf(booking.reopen());
    world.clock.skip(MINUTE);
  });

  test('gives no refund to someone who cancels and then pulls the released door', async () => {
    await bodyOf(booking.reopen());
    setTimeout(() => world.locker.relay.openDoor(), 500);
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });

  test('puts a refund to the operator if the renter gives up by returning instead', async () => {
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await booking.startReturn();
      await world.skip(MINUTE);
    }
    expect(await booking.now()).toMatchObject({ refunds: [{ status: 'awaiting_approval' }] });
  });

  test('ends in a full refund with nobody’s approval', async () => {
    expect(await bodyOf(booking.cancel())).toMatchObject({ state: 'refunded_cancel' });
    await world.runJobs();
    expect(world.gateway.refunded).toMatchObject([{ amountCents: 1200 }]);
  });

  test('files a fault and takes the locker out of service', async () => {
    await booking.cancel();
    expect(await world.openReports()).toMatchObject([{ category: 'locker_fault' }]);
    expect(await world.lockerNow()).toMatchObject({ state: 'out_of_service' });
  });

  test('gives no refund once the door has been seen open', async () => {
    world.locker.relay.openDoor();
    await world.lockerBecomes({ doorClosed: false });
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });

  test('needs approval if the renter said that they had the kit', async () => {
    await booking.post('kit-check', { items: WHOLE_KIT });
    const { refunds } = await bodyOf(booking.cancel());
    expect(refunds).toMatchObject([{ status: 'awaiting_approval' }]);
  });
});

describe('a locker that does not respond', () => {
  test('is refunded at once when no unlock ever left the server', async () => {
    const booking = await world.book();
    world.locker.relay.unplug();
    await world.lockerBecomes({ online: false });
    await booking.checkIn();

    expect(await bodyOf(booking.cancel())).toMatchObject({
      state: 'refunded_cancel',
      refunds: [{ status: 'pending', amountCents: 1200 }],
    });
  });
});

describe('a locker that goes dark with the unlock on its way', () => {
  let booking;
  beforeEach(async () => {
    booking = await world.book();
    const { relay } = world.locker;
    relay.behaviour = 'silent';
    const unplugged = eventually(() => relay.unlocks).then(() => relay.unplug());
    await Promise.all([booking.checkIn(), unplugged]);
    await world.lockerBecomes({ online: false });
    await world.skip(MINUTE);
  });

  test('alerts the operator, since the renter may have the board', async () => {
    expect(await world.openAlerts()).toMatchObject([{ kind: 'unlock_unconfirmed' }]);
  });

  test('is refunded only with approval, and goes out of service', async () => {
    expect(await bodyOf(booking.cancel())).toMatchObject({
      refunds: [{ status: 'awaiting_approval' }],
      locker: { state: 'out_of_service' },
    });
  });

  test('still needs approval after a switch to another locker', async () => {
    await bodyOf(booking.post('switch', { lockerId: (await world.addLocker()).id }));
    await world.skip(30 * MINUTE);
    expect(await booking.now()).toMatchObject({ refunds: [{ status: 'awaiting_approval' }] });
  });
});

describe('when the last renter is still out', () => {
  let late;
  let next;
  beforeEach(async () => {
    late = await world.goOut({ renter: await world.addRenter() });
    next = await world.book({ startAt: '2027-07-10T11:30:00+02:00' });
    await world.skip(90 * MINUTE);
  });

  test('the door stays shut', async () => {
    expect(await refusalOf(next.checkIn())).toBe('board_still_out');
    expect(world.locker.relay.doorClosed).toBe(true);
  });

  test('only working, free lockers on the same beach are offered', async () => {
    const free = await world.addLocker();
    await world.book({ locker: await world.addLocker(), renter: await world.addRenter() });
    await world.addLocker({ beach: await world.addBeach({ name: 'Playa del Faro' }) });

    const { lockers } = await bodyOf(world.renter.get(`/bookings/${next.id}/alternatives`));

    expect(lockers).toMatchObject([{ id: free.id }]);
  });

  test('the renter can switch and open the other locker', async () => {
    const free = await world.addLocker();
    await bodyOf(next.post('switch', { lockerId: free.id }));

    expect(await bodyOf(next.checkIn())).toMatchObject({ state: 'active', lockerId: free.id });
    expect(free.relay.unlocks).toBe(1);
  });

  test('a switch to a locker that is booked is refused', async () => {
    const taken = await world.addLocker();
    await world.book({ locker: taken, renter: await world.addRenter() });
    expect(await refusalOf(next.post('switch', { lockerId: taken.id }))).toBe('slot_taken');
  });

  test('the renter can cancel for a refund', async () => {
    expect(await bodyOf(next.cancel())).toMatchObject({ state: 'refunded_cancel' });
  });

  test('giving up is never a no-show, even if the board comes back in time', async () => {
    await world.skip(20 * MINUTE);
    await world.bringBack(late);
    await world.skip(11 * MINUTE);
    expect(await next.now()).toMatchObject({ state: 'refunded_cancel' });
  });
});

describe('an item that is missing at collection', () => {
  const missing = (item) => ({ category: 'missing_item', items: [item] });

  test('ends the rental with a refund to approve, and closes the locker', async () => {
    const booking = await world.goOut();
    await booking.report(missing('paddle'));

    expect(await bodyOf(booking.cancel())).toMatchObject({
      state: 'refunded_cancel',
      refunds: [{ status: 'awaiting_approval' }],
      locker: { state: 'out_of_service' },
    });
  });

  test('is no ground for a refund if it is the dry bag', async () => {
    const booking = await world.goOut();
    await booking.report(missing('dryBag'));
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });

  test('is no ground for a refund after ten minutes', async () => {
    const booking = await world.goOut();
    await booking.report(missing('leash'));
    await world.skip(11 * MINUTE);
    expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
  });
});

test('a renter is told when their locker goes out of service', async () => {
  await world.book({ startAt: '2027-07-10T11:00:00+02:00' });
  await world.operator.put(`/lockers/${world.locker.id}/service`, { outOfService: true });
  await world.runJobs();

  const subjects = world.inbox.mailsTo(world.renter.email).map((mail) => mail.subject);
  expect(subjects).toContain('Your locker is out of service');
});

test('a renter whose locker works cannot switch', async () => {
  const booking = await world.book();
  const { id: lockerId } = await world.addLocker();
  expect(await refusalOf(booking.post('switch', { lockerId }))).toBe('cannot_switch');
});
