import { addLocker, addRenter, addTerms, book, CARD, freshWorld, goOut } from '@paddlehatch/dev';
import { MINUTE, referenceOf } from '@paddlehatch/rules';

const world = freshWorld();
const read = (path) => world.operator.get(path);

let booking;
beforeEach(async () => {
  const renter = await addRenter(world, { name: 'José Núñez' });
  booking = await goOut(world, {
    renter,
    jacketsConfirmed: true,
    card: { ...CARD, number: '5555555555554444' },
  });
});

async function entryOf(kind) {
  const { history } = await read(`/rentals/${booking.id}`);
  return history.find((entry) => entry.kind === kind);
}

test('the booking’s step has the Terms and the declarations of that day', async () => {
  await addTerms(world, { version: '2' });
  expect(await entryOf('booked')).toMatchObject({
    details: { termsVersion: '1', weightConfirmed: true, jacketsConfirmed: true },
  });
});

test('the check-in has its flag, with the door folded in', async () => {
  await world.beach.setFlag('red');
  const at = '2027-07-10T10:00:00+02:00';

  expect(await entryOf('checked_in')).toMatchObject({
    details: { flag: 'green' },
    door: { openedAt: at, shutAt: at },
  });
  expect(await entryOf('door_opened')).toBeUndefined();
});

test('an opening that nobody asked for stays a line of its own', async () => {
  world.clock.advance(10 * MINUTE);
  await world.locker.openDoor();
  expect(await entryOf('door_opened')).toMatchObject({ actorName: null });
});

test('it names the operator who opened the door', async () => {
  await world.operator.post(`/lockers/${world.locker.id}/open`);
  expect(await entryOf('opened_remotely')).toMatchObject({ actorName: 'Olga Marín' });
});

test('it keeps an alert that has cleared', async () => {
  await booking.paddleTo(540, 100);
  await world.runJobs();
  expect(await entryOf('alert_raised')).toMatchObject({ details: { alert: 'out_of_range' } });
});

test('an alert about a report has its text', async () => {
  await booking.report({ category: 'safety', text: 'Glass in the sand' });
  expect(await world.operator.openAlerts()).toMatchObject([{ reportText: 'Glass in the sand' }]);
});

test('a resolved report stays readable, with its note', async () => {
  const { id } = await booking.report({ category: 'other', text: 'Glass in the sand' });
  await world.operator.post(`/reports/${id}/resolve`, { note: 'Swept up' });
  expect(await read('/reports?status=resolved')).toMatchObject({
    reports: [{ text: 'Glass in the sand', note: 'Swept up' }],
  });
});

test.each([
  ['a name', () => 'jose nunez'],
  ['a reference', () => referenceOf(booking.paymentId)],
  ['a card’s last four', () => '4444'],
])('search finds %s', async (_name, typed) => {
  await book(world, { locker: await addLocker(world) });
  expect(await read(`/rentals?search=${typed()}`)).toMatchObject({ rentals: [{ id: booking.id }] });
});
