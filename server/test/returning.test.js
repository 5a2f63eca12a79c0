import { atOnce, freshWorld, goOut, refusalOf } from '@paddlehatch/dev';
import { HOUR, kitWithout, MINUTE, SECOND } from '@paddlehatch/rules';

const world = freshWorld();
let booking;
beforeEach(async () => {
  booking = await goOut(world);
});

async function openForReturn(body) {
  await booking.startReturn(body);
  await world.locker.waitFor({ doorClosed: false });
}

test('the door closing ends the booking and frees the locker', async () => {
  await openForReturn();
  expect(await booking.reload()).toMatchObject({ state: 'active' });

  await world.locker.shutDoor();

  expect(await booking.reload()).toMatchObject({
    state: 'returned',
    locker: { state: 'available' },
  });
});

test('a door that never opened does not count as closed', async () => {
  world.locker.relay.behaviour = 'jammed';
  await booking.startReturn();
  await world.restartServer();
  await world.locker.waitFor({ online: true });
  await world.advanceTimeAndRunJobs(MINUTE);

  expect(await booking.reload()).toMatchObject({ state: 'active', returning: { failures: 1 } });
});

test('a board that takes 90 s to stow is still returned by the door', async () => {
  await openForReturn();
  await world.advanceTimeAndRunJobs(90 * SECOND);
  await world.locker.shutDoor();
  expect(await booking.reload()).toMatchObject({ state: 'returned', endReason: 'returned' });
});

test('the operator hears of a door that swings open again after the return', async () => {
  await booking.bringBack();
  await world.locker.openDoor();
  await world.advanceTimeAndRunJobs(2 * MINUTE);

  expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'door_open' }]);
});

test.each([
  ['“Keep paddling”', () => world.renter.delete(`/bookings/${booking.id}/return`)],
  ['reopening', () => booking.reopen()],
])('%s calls the return off', async (_name, callOff) => {
  await openForReturn();
  await callOff();
  await world.locker.shutDoor();
  expect(await booking.reload()).toMatchObject({ state: 'active', returning: null });
});

test('a repeated request is one attempt, which fails once', async () => {
  await atOnce(3, () => booking.startReturn());
  world.clock.advance(MINUTE);
  await atOnce(3, () => world.runJobs());
  expect(await booking.reload()).toHaveProperty('returning', { failures: 1, deadlineAt: null });
});

test('the third failure ends the booking, files a fault and alerts the operator', async () => {
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await openForReturn();
    await world.advanceTimeAndRunJobs(MINUTE);
  }

  expect(await booking.reload()).toMatchObject({
    state: 'returned',
    locker: { state: 'out_of_service' },
  });
  expect(await world.operator.openReports()).toMatchObject([{ category: 'locker_fault' }]);
  expect(await world.operator.openAlerts('door_fault')).toHaveLength(1);
});

test('an unreachable locker is no failure: the booking stays and the operator is alerted', async () => {
  await world.locker.unplug();
  for (let attempt = 0; attempt < 3; attempt += 1) {
    expect(await refusalOf(booking.startReturn())).toBe('locker_not_responding');
    await world.advanceTimeAndRunJobs(MINUTE);
  }

  expect(await booking.reload()).toMatchObject({ state: 'active', returning: null });
  expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'renter_locked_out' }]);
});

test('a relay that comes back with its door shut does not end a return that was refused', async () => {
  const { relay } = world.locker;
  await booking.reopen();
  await world.locker.waitFor({ doorClosed: false });
  relay.unplug();
  relay.shutDoor();
  await world.locker.waitFor({ online: false });
  await refusalOf(booking.startReturn());

  relay.plugIn();
  await world.locker.waitFor({ doorClosed: true });

  expect(await booking.reload()).toMatchObject({ state: 'active' });
});

test('a renter who is locked out again after the alert was dismissed raises a new one', async () => {
  await world.locker.unplug();
  await refusalOf(booking.reopen());
  await world.operator.post(`/alerts/${(await world.operator.openAlerts())[0].id}/dismiss`);

  await refusalOf(booking.startReturn());

  expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'renter_locked_out' }]);
});

test('an unticked item needs a report', async () => {
  const request = booking.startReturn({ items: kitWithout(['leash']) });
  expect(await refusalOf(request)).toBe('items_unaccounted');
});

test.each([
  ['paddle', 'out_of_service'],
  ['dryBag', 'available'],
])('a missing %s is reported once and leaves the locker %s', async (item, state) => {
  const body = { items: kitWithout([item]), report: { text: 'It sank' } };
  await openForReturn(body);
  await openForReturn(body);

  expect(await world.locker.shutDoor()).toMatchObject({ state });
  expect(await world.operator.openReports()).toMatchObject([{ items: [item], text: 'It sank' }]);
});

test('a door that is shut while the server restarts still ends the booking', async () => {
  await openForReturn();
  await world.restartServer(() => world.locker.relay.shutDoor());
  await world.locker.waitFor({ doorClosed: true });
  expect(await booking.reload()).toMatchObject({ state: 'returned' });
});

describe('when Return is never tapped', () => {
  test('the operator is alerted at 30 minutes, with the last position', async () => {
    await booking.upload(world.locker.positionAt(310));
    await world.advanceTimeAndRunJobs(HOUR + 29 * MINUTE);
    expect(await world.operator.openAlerts('overdue')).toEqual([]);

    await world.advanceTimeAndRunJobs(MINUTE);

    expect(await world.operator.openAlerts('overdue')).toMatchObject([
      { kind: 'overdue', details: { position: { distanceM: 310 } } },
    ]);
  });

  test('the operator can close the rental, which clears the alert', async () => {
    await world.advanceTimeAndRunJobs(HOUR + 30 * MINUTE);
    await world.operator.post(`/rentals/${booking.id}/close`);
    await world.runJobs();

    expect(await booking.reload()).toMatchObject({ state: 'returned', endReason: 'operator' });
    expect(await world.operator.openAlerts()).toEqual([]);
  });
});
