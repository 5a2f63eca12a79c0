import { HOUR, kitWithout, MINUTE, SECOND } from '@paddlehatch/rules';

import { bodyOf, refusalOf } from './support/callers.js';
import { freshWorld } from './support/freshWorld.js';
import { atOnce } from './support/waiting.js';

const world = freshWorld();
let booking;
beforeEach(async () => {
  booking = await world.goOut();
});

async function openForReturn(body) {
  await bodyOf(booking.startReturn(body));
  await world.lockerBecomes({ doorClosed: false });
}

async function eventKinds() {
  const { events } = await bodyOf(world.operator.get(`/rentals/${booking.id}`));
  return events.map((event) => event.kind);
}

test('the door closing ends the booking and frees the locker', async () => {
  await openForReturn();
  expect(await booking.now()).toMatchObject({ state: 'active' });

  await world.shutDoor();

  expect(await booking.now()).toMatchObject({ state: 'returned', locker: { state: 'available' } });
});

test('a door that never opened does not count as closed', async () => {
  world.locker.relay.behaviour = 'jammed';
  await bodyOf(booking.startReturn());
  await world.restartServer();
  await world.lockerBecomes({ online: true });
  await world.skip(MINUTE);

  expect(await booking.now()).toMatchObject({ state: 'active', returning: { failures: 1 } });
});

test('a board that takes 90 s to stow is still returned by the door', async () => {
  await openForReturn();
  await world.skip(90 * SECOND);
  await world.shutDoor();
  expect(await booking.now()).toMatchObject({ state: 'returned', endReason: 'returned' });
});

test('a contact that bounces returns the booking once', async () => {
  await openForReturn();
  world.locker.relay.shutDoor();
  world.locker.relay.openDoor();
  await world.lockerBecomes({ state: 'available', doorClosed: false });
  await world.shutDoor();

  expect((await eventKinds()).filter((kind) => kind === 'ended')).toHaveLength(1);
});

test('the operator hears of a contact that bounces and ends on open', async () => {
  await openForReturn();
  world.locker.relay.shutDoor();
  world.locker.relay.openDoor();
  await world.lockerBecomes({ state: 'available', doorClosed: false });
  await world.skip(2 * MINUTE);

  expect(await world.openAlerts()).toMatchObject([{ kind: 'door_open' }]);
});

test.each([
  ['“Keep paddling”', () => world.renter.delete(`/bookings/${booking.id}/return`)],
  ['reopening', () => booking.reopen()],
])('%s calls the return off', async (_name, callOff) => {
  await openForReturn();
  await bodyOf(callOff());
  await world.shutDoor();
  expect(await booking.now()).toMatchObject({ state: 'active', returning: null });
});

test('a repeated request is one attempt, which fails once', async () => {
  await atOnce(3, () => bodyOf(booking.startReturn()));
  world.clock.skip(MINUTE);
  await atOnce(3, () => world.runJobs());
  expect(await booking.now()).toHaveProperty('returning', { failures: 1, deadlineAt: null });
});

test('the third failure ends the booking, files a fault and alerts the operator', async () => {
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await openForReturn();
    await world.skip(MINUTE);
  }

  expect(await booking.now()).toMatchObject({
    state: 'returned',
    locker: { state: 'out_of_service' },
  });
  expect(await world.openReports()).toMatchObject([{ category: 'locker_fault' }]);
  expect(await world.openAlerts('door_fault')).toHaveLength(1);
});

test('an unreachable locker is no failure: the booking stays and the operator is alerted', async () => {
  world.locker.relay.unplug();
  await world.lockerBecomes({ online: false });
  for (let attempt = 0; attempt < 3; attempt += 1) {
    expect(await refusalOf(booking.startReturn())).toBe('locker_not_responding');
    await world.skip(MINUTE);
  }

  expect(await booking.now()).toMatchObject({ state: 'active', returning: null });
  expect(await world.openAlerts()).toMatchObject([{ kind: 'renter_locked_out' }]);
});

test('a relay that comes back with its door shut does not end a return that was refused', async () => {
  const { relay } = world.locker;
  await booking.reopen();
  await world.lockerBecomes({ doorClosed: false });
  relay.unplug();
  relay.shutDoor();
  await world.lockerBecomes({ online: false });
  await booking.startReturn();

  relay.plugIn();
  await world.lockerBecomes({ doorClosed: true });

  expect(await booking.now()).toMatchObject({ state: 'active' });
});

test('a renter who is locked out again after the alert was dismissed raises a new one', async () => {
  world.locker.relay.unplug();
  await world.lockerBecomes({ online: false });
  await booking.reopen();
  await world.operator.post(`/alerts/${(await world.openAlerts())[0].id}/dismiss`);

  await booking.startReturn();

  expect(await world.openAlerts()).toMatchObject([{ kind: 'renter_locked_out' }]);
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

  expect(await world.shutDoor()).toMatchObject({ state });
  expect(await world.openReports()).toMatchObject([{ items: [item], text: 'It sank' }]);
});

test('a door that is shut while the server restarts still ends the booking', async () => {
  await openForReturn();
  await world.restartServer(() => world.locker.relay.shutDoor());
  await world.lockerBecomes({ doorClosed: true });
  expect(await booking.now()).toMatchObject({ state: 'returned' });
});

describe('when Return is never tapped', () => {
  test('the operator is alerted at 30 minutes, with the last position', async () => {
    await booking.upload(world.positionAt(310));
    await world.skip(HOUR + 29 * MINUTE);
    expect(await world.openAlerts()).toEqual([]);

    await world.skip(MINUTE);

    expect(await world.openAlerts()).toMatchObject([
      { kind: 'overdue', details: { position: { distanceM: 310 } } },
    ]);
  });

  test('the operator can close the rental, which clears the alert', async () => {
    await world.skip(HOUR + 30 * MINUTE);
    await bodyOf(world.operator.post(`/rentals/${booking.id}/close`));
    await world.runJobs();

    expect(await booking.now()).toMatchObject({ state: 'returned', endReason: 'operator' });
    expect(await world.openAlerts()).toEqual([]);
  });
});
