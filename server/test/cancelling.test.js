import { HOUR, MINUTE } from '@paddlehatch/rules';

import { bodyOf, refusalOf } from './support/callers.js';
import { freshWorld } from './support/freshWorld.js';
import { atOnce } from './support/waiting.js';

const world = freshWorld();
const AFTERNOON = { startAt: '2027-07-10T16:00:00+02:00' };

test('cancelling two hours ahead refunds in full, and says so by mail', async () => {
  const booking = await world.book(AFTERNOON);
  expect(await bodyOf(booking.cancel())).toMatchObject({ state: 'cancelled' });
  await world.runJobs();

  expect(world.gateway.refunded).toMatchObject([{ amountCents: 1200 }]);
  expect(world.inbox.mails.map((mail) => mail.subject)).toContain('We have refunded €12');
});

test('under two hours ahead with a green flag there is no cancelling', async () => {
  const booking = await world.book(AFTERNOON);
  await world.skip(4 * HOUR + MINUTE);
  expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
});

test.each(['yellow', 'red'])('a %s flag allows it at any time', async (flag) => {
  const booking = await world.book();
  await world.setFlag(flag);
  expect(await bodyOf(booking.cancel())).toMatchObject({
    state: 'refunded_cancel',
    refundId: expect.any(String),
  });
});

test('five cancellations at once pay one refund', async () => {
  const booking = await world.book(AFTERNOON);
  await atOnce(5, () => bodyOf(booking.cancel()));
  await atOnce(3, () => world.runJobs());
  expect(world.gateway.refunded).toHaveLength(1);
});

test('a cancelled slot can be booked again', async () => {
  await (await world.book(AFTERNOON)).cancel();
  expect(await world.book(AFTERNOON)).toMatchObject({ state: 'reserved' });
});

describe('30 minutes after the start', () => {
  let booking;
  beforeEach(async () => {
    booking = await world.book();
    await world.skip(MINUTE);
  });

  test('a renter who never came is a no-show, with no refund', async () => {
    await world.skip(28 * MINUTE);
    expect(await booking.now()).toMatchObject({ state: 'reserved' });
    await world.skip(2 * MINUTE);
    expect(await booking.now()).toMatchObject({ state: 'no_show', refundId: null });
  });

  test('a flag that was not green for a while refunds by itself', async () => {
    await world.setFlag('yellow');
    await world.setFlag('green');
    await world.skip(30 * MINUTE);
    expect(await booking.now()).toMatchObject({ refunds: [{ status: 'succeeded' }] });
  });

  test('a green flag that was only confirmed refunds nothing', async () => {
    await world.setFlag('green');
    await world.skip(30 * MINUTE);
    expect(await booking.now()).toMatchObject({ state: 'no_show' });
  });

  test('a locker that was out of service for part of the window refunds by itself', async () => {
    for (const outOfService of [true, false]) {
      await world.operator.put(`/lockers/${world.locker.id}/service`, { outOfService });
    }
    await world.skip(30 * MINUTE);
    expect(await booking.now()).toMatchObject({ state: 'refunded_cancel' });
  });

  test('a renter whom the locker turned away is refunded by itself', async () => {
    world.locker.relay.unplug();
    await world.lockerBecomes({ online: false });
    await booking.checkIn();
    await world.skip(30 * MINUTE);
    expect(await booking.now()).toMatchObject({ state: 'refunded_cancel' });
  });
});
