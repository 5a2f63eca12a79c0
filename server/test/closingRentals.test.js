import { randomUUID } from 'node:crypto';

import { addLocker, book, freshWorld, goOut, refusalOf } from '@paddlehatch/dev';

const world = freshWorld();
const act = (booking, action, body) =>
  world.operator.post(`/rentals/${booking.id}/${action}`, body);
const setBlocked = (booking, blocked) =>
  world.operator.put(`/rentals/${booking.id}/block`, { blocked });

describe('closing a rental whose kit is not back', () => {
  let closed;
  beforeEach(async () => {
    closed = await act(await goOut(world), 'close', { kitIsBack: false });
  });

  test('says so, refunds nothing and takes the locker out of service', () => {
    expect(closed).toMatchObject({
      endReason: 'kit_not_returned',
      refunds: [],
      locker: { state: 'out_of_service' },
    });
  });

  test('mails the renter', async () => {
    await world.runJobs();
    expect(world.inbox.mails.map((mail) => mail.subject)).toContain('The kit has not come back');
  });

  test('blocks the renter until an operator unblocks them', async () => {
    const locker = await addLocker(world);
    expect(await refusalOf(book(world, { locker }))).toBe('renter_blocked');
    await setBlocked(closed, false);
    expect(await book(world, { locker })).toMatchObject({ state: 'reserved' });
  });
});

test('closing a rental never clears a call for help', async () => {
  const booking = await goOut(world);
  await booking.post('help', { requestId: randomUUID() });
  await act(booking, 'close');
  await world.runJobs();
  expect(await world.operator.openAlerts('help_asked')).toHaveLength(1);
});

test('a block stops added time, but not opening or returning', async () => {
  const booking = await book(world);
  await setBlocked(booking, true);
  await booking.checkIn();

  expect(await refusalOf(booking.addTime(30))).toBe('renter_blocked');
  await booking.bringBack();
  expect(await booking.reload()).toMatchObject({ state: 'returned' });
});

test('a third cancellation for the kit in one day blocks and alerts', async () => {
  for (let count = 0; count < 3; count += 1) {
    const booking = await goOut(world, { locker: await addLocker(world) });
    await booking.report({ category: 'missing_item', items: ['paddle'] });
    await booking.cancel();
  }

  expect(await refusalOf(book(world))).toBe('renter_blocked');
  expect(await world.operator.openAlerts('renter_blocked')).toHaveLength(1);
});

test('after “Open for the return”, the door ends the rental', async () => {
  const booking = await goOut(world);
  await act(booking, 'open-for-return');
  await world.locker.waitFor({ doorClosed: false });
  await world.locker.shutDoor();
  expect(await booking.reload()).toMatchObject({ endReason: 'returned' });
});
