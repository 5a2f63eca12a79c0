import { withBookingCalls } from '../harness/bookings.js';
import { addBeach, addLocker } from '../harness/fleet.js';

export async function walkOperating(app, { world }) {
  const beach = await addBeach(world, { name: 'Platja de Sant Joan de sa Font Santa i es Trenc' });
  const { relay } = await addLocker(world, { beach, name: 'By the second lifeguard tower, north' });
  relay.configure('switch:0', { in_mode: 'follow' });

  const [reserved] = (await world.renter.get('/bookings')).bookings;
  const trip = withBookingCalls(world, reserved, world);
  await trip.checkIn();
  await world.locker.shutDoor();
  for (const metres of [20, 300, 620, 910]) {
    await trip.post('positions', { positions: [world.locker.positionAt(metres)], battery: 0.34 });
  }

  await app.signIn('olga@example.com');
  await app.goTo('Operator');
  await app.shoot('operator', 'alerts.out_of_range.title');
  await app.tap('operator.allAlerts', { alerts: (await world.operator.openAlerts()).length });
  await app.shoot('operator-alerts', 'alerts.unsafe_relay.title');
  await app.tap('common.back');
  await app.tapNamed(/^Ana Ruiz/);
  await app.shoot('operator-rental-adrift', 'operator.onIt');
  await app.tap('common.back');
  for (const { id } of await world.operator.openAlerts()) {
    await world.operator.post(`/alerts/${id}/dismiss`);
  }

  await app.choose('rentals.title');
  await app.choose('booked.title');
  await app.shoot('operator-booked', 'phases.out');
  await app.tap('takings.title');
  await app.shoot('operator-takings', 'takings.mail');
  await app.tap('common.back');
  await app.choose('rentals.title');
  await app.tap('rentals.find');
  await app.type('rentals.searchBy', '612 34');
  await app.shoot('operator-search', 'bookingStates.reserved');
  await app.tap('common.back');
  await app.tapNamed(/^Ana Ruiz/);
  await app.shoot('operator-rental', 'history.title');
  await app.page.getByText(app.t('history.kinds.booked')).scrollIntoViewIfNeeded();
  await app.shoot('operator-history', 'history.title');
  await app.tap('rentals.close');
  await app.choose('rentals.kitNotBack');
  await app.shoot('operator-close', 'rentals.kitNotBackDetail');
  await app.close();
  await app.tap('rentals.refund');
  await app.shoot('operator-refund', 'rentals.sendRefund');
  await app.close();
  await app.tap('common.back');

  await app.choose('reports.title');
  await app.shoot('operator-reports', 'reports.resolve');
  await app.tap('reports.resolve');
  await app.shoot('operator-resolve', 'reports.note');
  await app.close();
  await app.choose('lockers.title');
  await app.shoot('operator-lockers', 'lockers.states.in_use');
  await app.tapNamed(/^Locker 3/);
  await app.shoot('operator-locker', 'lockers.label');
  await app.tapNamed(app.t('lockers.states.out_of_service'), 'switch');
  await app.shoot('operator-out-of-service', 'lockers.withdraw.action');
  await app.close();
  await app.tap('lockers.edit');
  await app.shoot('operator-locker-form', 'site.useMine');
  await app.tap('lockers.replace');
  await app.tap('lockers.replaceConfirm');
  await app.shoot('operator-relay-address', 'lockers.shownOnce');
  await app.tap('common.done');
  await app.tap('common.back');
  await app.tap('common.back');

  await app.choose('beaches.title');
  await app.tapNamed(`${app.t('flags.red')} · Cala Serena`, 'radio');
  await app.shoot('operator-flag', 'beaches.set.red');
  await app.tap('beaches.set.red');
  await app.shoot('operator-recall', 'rentals.recall.not_reached');
  await app.tap('closure.title');
  await app.type('closure.reason', 'Jellyfish');
  await app.shoot('operator-closure', 'closure.lead');
  await app.tap('common.later');
  await app.tap('closure.confirm');
  await app.shoot('operator-closure-count', 'closure.bookedDetail');
  await app.tap('closure.refundAndClose');
  await app.shoot('operator-beach', 'closure.lift');
  await app.tap('beaches.edit');
  await app.shoot('operator-beach-form', 'beaches.hoursAndPrice');
}
