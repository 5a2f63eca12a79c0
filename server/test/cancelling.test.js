import { atOnce, book, freshWorld, refusalOf } from '@paddlehatch/dev';
import { HOUR, MINUTE } from '@paddlehatch/rules';

const world = freshWorld();
const AFTERNOON = { startAt: '2027-07-10T16:00:00+02:00' };

test('cancelling two hours ahead refunds in full', async () => {
  const booking = await book(world, AFTERNOON);
  expect(await booking.cancel()).toMatchObject({ state: 'cancelled' });
  await world.runJobs();
  expect(world.gateway.refunded).toMatchObject([{ amountCents: 1200 }]);
});

test('a refund that has been paid is mailed', async () => {
  await (await book(world, AFTERNOON)).cancel();
  await world.runJobs();
  expect(world.inbox.mails.map((mail) => mail.subject)).toContain('We have refunded €12');
});

test('under two hours ahead with a green flag there is no cancelling', async () => {
  const booking = await book(world, AFTERNOON);
  await world.advanceTimeAndRunJobs(4 * HOUR + MINUTE);
  expect(await refusalOf(booking.cancel())).toBe('cannot_cancel');
});

test.each(['yellow', 'red'])('a %s flag allows it at any time', async (flag) => {
  const booking = await book(world);
  await world.beach.setFlag(flag);
  expect(await booking.cancel()).toMatchObject({
    state: 'refunded_cancel',
    refundId: expect.any(String),
  });
});

test('five cancellations at once pay one refund', async () => {
  const booking = await book(world, AFTERNOON);
  await atOnce(5, () => booking.cancel());
  await atOnce(3, () => world.runJobs());
  expect(world.gateway.refunded).toHaveLength(1);
});

test('a cancelled slot can be booked again', async () => {
  await (await book(world, AFTERNOON)).cancel();
  expect(await book(world, AFTERNOON)).toMatchObject({ state: 'reserved' });
});

describe('30 minutes after the start', () => {
  let booking;
  beforeEach(async () => {
    booking = await book(world);
    await world.advanceTimeAndRunJobs(MINUTE);
  });

  test('a renter who never came is a no-show, with no refund', async () => {
    await world.advanceTimeAndRunJobs(28 * MINUTE);
    expect(await booking.reload()).toMatchObject({ state: 'reserved' });
    await world.advanceTimeAndRunJobs(2 * MINUTE);
    expect(await booking.reload()).toMatchObject({ state: 'no_show', refundId: null });
  });

  test('a flag that was not green for a while refunds by itself', async () => {
    await world.beach.setFlag('yellow');
    await world.beach.setFlag('green');
    await world.advanceTimeAndRunJobs(30 * MINUTE);
    expect(await booking.reload()).toMatchObject({ refunds: [{ status: 'succeeded' }] });
  });

  test('a green flag that was only confirmed refunds nothing', async () => {
    await world.beach.setFlag('green');
    await world.advanceTimeAndRunJobs(30 * MINUTE);
    expect(await booking.reload()).toMatchObject({ state: 'no_show' });
  });

  test('a locker that was out of service for part of the window refunds by itself', async () => {
    for (const outOfService of [true, false]) {
      await world.locker.setOutOfService(outOfService);
    }
    await world.advanceTimeAndRunJobs(30 * MINUTE);
    expect(await booking.reload()).toMatchObject({ state: 'refunded_cancel' });
  });

  test('a renter whom the locker turned away is refunded by itself', async () => {
    await world.locker.unplug();
    await refusalOf(booking.checkIn());
    await world.advanceTimeAndRunJobs(30 * MINUTE);
    expect(await booking.reload()).toMatchObject({ state: 'refunded_cancel' });
  });
});

test('a no-show gets a mail', async () => {
  await book(world);
  await world.advanceTimeAndRunJobs(31 * MINUTE);
  expect(world.inbox.mails.map((mail) => mail.subject)).toContain('We missed you');
});
