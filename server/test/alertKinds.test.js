import { randomUUID } from 'node:crypto';

import { addLocker, addRenter, book, freshWorld, goOut, refusalOf } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { ALERT_KINDS } from '../src/domain/alerts/kinds.js';

const world = freshWorld();

// Each round of a scenario gets a new renter, who is `booking`'s.
let booking;
const bookAgain = async (changes) =>
  (booking = await book(world, { renter: await addRenter(world), ...changes }));
const goOutAgain = async () => (booking = await goOut(world, { renter: await addRenter(world) }));
const wait = (minutes) => world.advanceTimeAndRunJobs(minutes * MINUTE);
const setBehaviour = (behaviour) => (world.locker.relay.behaviour = behaviour);

async function resolveReports() {
  for (const { id } of await world.operator.openReports()) {
    await world.operator.post(`/reports/${id}/resolve`);
  }
  await world.locker.setOutOfService(false);
}

async function openAndShut(unlock) {
  setBehaviour('working');
  world.timeouts.relayAnswerMs = 5000;
  await unlock();
  await world.locker.waitFor({ doorClosed: false });
  await world.locker.shutDoor();
}

function configureInputMode(mode, state) {
  world.locker.relay.configure('switch:0', { in_mode: mode });
  return world.locker.waitFor({ state });
}

async function cancelForKit() {
  booking = await goOut(world, { locker: await addLocker(world) });
  await booking.report({ category: 'missing_item', items: ['paddle'] });
  await booking.cancel();
}

const reporting = (report) => ({
  first: [goOutAgain],
  cause: [() => booking.report(report)],
  cure: [resolveReports],
});

// The steps that cause each kind, and those that take its cause away.
const SCENARIOS = {
  help_asked: {
    first: [async () => (booking = await goOut(world))],
    cause: [() => booking.post('help', { requestId: randomUUID() })],
    cure: [() => world.renter.delete(`/bookings/${booking.id}/help`)],
  },
  recall_silent: {
    first: [goOutAgain],
    cause: [() => world.beach.setFlag('red'), () => wait(3)],
    cure: [() => world.beach.setFlag('green')],
  },
  out_of_range: {
    first: [goOutAgain],
    cause: [() => booking.paddleTo(540)],
    cure: [() => booking.paddleTo(400)],
  },
  phone_silent: {
    first: [goOutAgain, () => booking.paddleTo(300)],
    cause: [() => wait(5)],
    cure: [() => booking.paddleTo(300)],
  },
  overdue: { cause: [goOutAgain, () => wait(90)], cure: [() => booking.bringBack()] },
  safety_report: reporting({ category: 'safety' }),
  missing_item_report: reporting({ category: 'missing_item', items: ['dryBag'] }),
  unsafe_kit: reporting({ category: 'damage', items: ['leash'], safeToUse: false }),
  renter_locked_out: {
    first: [goOutAgain],
    cause: [() => world.locker.unplug(), () => refusalOf(booking.reopen())],
    cure: [() => world.locker.plugIn(), () => openAndShut(booking.reopen)],
  },
  unlock_unconfirmed: {
    cause: [bookAgain, () => world.locker.goSilent(), () => refusalOf(booking.checkIn())],
    cure: [() => openAndShut(booking.checkIn), () => booking.bringBack()],
  },
  door_still_shut: {
    cause: [bookAgain, () => setBehaviour('jammed'), () => booking.checkIn(), () => wait(2)],
    cure: [() => openAndShut(booking.reopen), () => booking.bringBack()],
  },
  door_fault: {
    cause: [
      bookAgain,
      () => setBehaviour('jammed'),
      () => booking.checkIn(),
      () => booking.cancel(),
    ],
    cure: [resolveReports],
  },
  door_opened_unasked: {
    cause: [() => wait(2), () => world.locker.openDoor(), () => world.locker.shutDoor()],
    cure: [goOutAgain, () => booking.bringBack()],
  },
  door_open: {
    cause: [() => world.locker.openDoor(), () => wait(2)],
    cure: [() => world.locker.shutDoor()],
  },
  refund_to_approve: {
    cause: [
      goOutAgain,
      () => booking.report({ category: 'damage', items: ['board'] }),
      () => booking.cancel(),
    ],
    cure: [
      async () =>
        world.operator.post(`/refunds/${(await booking.reload()).refundId}/decision`, {
          approved: true,
        }),
      resolveReports,
    ],
  },
  refund_failing: {
    cause: [
      () => (world.gateway.refundOutcome = 'pending'),
      () => bookAgain({ startAt: '2027-07-15T10:00:00+02:00' }),
      () => booking.cancel(),
      () => wait(24 * 60),
    ],
    cure: [() => (world.gateway.refundOutcome = 'succeeded')],
  },
  renter_blocked: {
    first: [cancelForKit, cancelForKit],
    cause: [cancelForKit],
    cure: [() => world.operator.put(`/rentals/${booking.id}/block`, { blocked: false })],
  },
  unsafe_relay: {
    cause: [() => configureInputMode('follow', 'out_of_service')],
    cure: [() => configureInputMode('detached', 'available')],
  },
  locker_offline: {
    cause: [() => world.locker.unplug(), () => wait(5)],
    cure: [() => world.locker.plugIn()],
  },
  flag_lapsed: { cause: [() => wait(37 * 60)], cure: [() => world.beach.setFlag('green')] },
  stale_flag: { cause: [() => wait(13 * 60)], cure: [() => world.beach.setFlag('green')] },
};

test.each(Object.keys(ALERT_KINDS))('%s is raised, cleared and raised again', async (kind) => {
  const { first = [], cause, cure } = SCENARIOS[kind];
  const openAfterEach = [];
  for (const steps of [first, cause, cure, cause]) {
    for (const step of steps) await step();
    await wait(1);
    openAfterEach.push((await world.operator.openAlerts(kind)).length);
  }
  expect(openAfterEach).toEqual([0, 1, 0, 1]);
});
