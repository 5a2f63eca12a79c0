import { randomUUID } from 'node:crypto';

import {
  addOperator,
  addRenter,
  atOnce,
  BEACH,
  book,
  CARD,
  freshWorld,
  goOut,
  race,
  refusalOf,
} from '@paddlehatch/dev';
import { DAY, HOUR, MINUTE } from '@paddlehatch/rules';

import { revokeOperatorRole } from '../src/domain/accounts.js';
import { TEST_CARDS } from './support/FakePaymentGateway.js';

const world = freshWorld();
const read = (path) => world.operator.get(path);
const subjectsFor = ({ email }) => world.inbox.mailsTo(email).map((mail) => mail.subject);
const bookOn = async (day, changes) =>
  book(world, { startAt: `2027-07-${day}T12:00:00+02:00`, ...changes });

test('a day’s bookings are those that start on it, by the beach’s clock', async () => {
  await book(world, { startAt: '2027-07-10T22:45:00+02:00' });
  const { id } = await book(world, { startAt: '2027-07-11T00:15:00+02:00' });
  expect(await read('/rentals?date=2027-07-11')).toMatchObject({ rentals: [{ id }] });
});

test('an operator cancels a booking with a refund, and the renter reads why', async () => {
  const { id } = await bookOn(11);
  const cancelled = await world.operator.post(`/rentals/${id}/cancel`, { reason: 'A regatta' });
  await world.runJobs();

  expect(cancelled).toMatchObject({ state: 'refunded_cancel', refunds: [{ amountCents: 1200 }] });
  expect(world.inbox.mails.map((mail) => mail.text).join()).toContain('A regatta');
});

test('a booking that is refunded in full cannot check in', async () => {
  const booking = await book(world);
  await world.operator.post(`/rentals/${booking.id}/refunds`, {
    requestId: randomUUID(),
    amountCents: 1200,
  });
  expect(await refusalOf(booking.checkIn())).toBe('booking_ended');
});

describe('the flag', () => {
  const setFlag = (conditions) =>
    world.operator.put(`/beaches/${world.beach.id}/flag`, { flag: 'green', ...conditions });

  test('knows how many are booked today', async () => {
    await bookOn(10);
    await bookOn(11);
    expect(await read(`/beaches/${world.beach.id}`)).toMatchObject({ bookedToday: 1 });
  });

  test('is mailed to those booked within 12 hours, as it leaves green and as it is back', async () => {
    const tomorrows = await addRenter(world);
    await bookOn(10);
    await bookOn(11, { renter: tomorrows });
    for (const flag of ['green', 'yellow', 'red', 'green']) {
      await setFlag({ flag });
      await world.runJobs();
    }

    expect(subjectsFor(world.renter).slice(1)).toEqual([
      'Boards stay in at Cala Serena',
      'The flag is green again at Cala Serena',
    ]);
    expect(subjectsFor(tomorrows)).toHaveLength(1);
  });

  test('does not stamp old wind with its own time', async () => {
    const { windUpdatedAt } = await setFlag({ windKn: 6 });
    world.clock.advance(HOUR);
    expect(await setFlag()).toMatchObject({ windKn: 6, windUpdatedAt });
    expect(windUpdatedAt).toBe('2027-07-10T10:00:00+02:00');
  });

  test('takes no gusts below the wind', async () => {
    expect(await refusalOf(setFlag({ windKn: 12, gustsKn: 8 }))).toBe('gusts_below_wind');
  });
});

describe('closing a beach', () => {
  const close = (from, until, bookings) =>
    world.operator.put(`/beaches/${world.beach.id}/closure`, {
      from: `2027-07-${from}`,
      until: `2027-07-${until}`,
      reason: 'Jellyfish',
      bookings,
    });

  test('takes away the slots of those days, with the reason', async () => {
    await close(10, 11);
    const { days, startNowRefusal } = await world.renter.get(`/lockers/${world.locker.id}/slots`);

    expect(days.slice(0, 3).map((day) => day.slots.length)).toEqual([0, 0, 96]);
    expect(startNowRefusal).toMatchObject({
      code: 'beach_closed',
      values: { reason: 'Jellyfish' },
    });
  });

  test('first counts those who are booked', async () => {
    await bookOn(11);
    await bookOn(13);
    await expect(close(11, 12)).rejects.toMatchObject({
      code: 'closure_unconfirmed',
      values: { bookings: 1 },
    });
  });

  test('then refunds and tells them', async () => {
    await bookOn(11);
    await close(11, 12, 1);
    await world.runJobs();

    expect(world.gateway.refunded).toHaveLength(1);
    expect(world.inbox.mails.map((mail) => mail.text).join()).toContain('Jellyfish');
  });

  test('stops a payment that is under way', async () => {
    const { paymentId } = await bookOn(11, { card: { ...CARD, number: TEST_CARDS.bankCheck } });
    await close(11, 12);
    world.gateway.answerBankCheck(paymentId, true);
    expect(await refusalOf(world.renter.get(`/payments/${paymentId}`))).toBe('payment_failed');
  });

  test('silences its offline and flag alerts until it opens again', async () => {
    await world.locker.unplug();
    await world.advanceTimeAndRunJobs(10 * MINUTE);
    await close(10, 12);

    await world.advanceTimeAndRunJobs(2 * DAY);
    expect(await world.operator.openAlerts()).toEqual([]);
    await world.advanceTimeAndRunJobs(DAY);
    expect(await world.operator.openAlerts()).toMatchObject([
      { kind: 'locker_offline' },
      { kind: 'flag_lapsed' },
    ]);
  });
});

describe('retiring a locker', () => {
  const retire = () => world.operator.post(`/lockers/${world.locker.id}/retire`);

  test('waits for its open bookings', async () => {
    await bookOn(11);
    expect(await refusalOf(retire())).toBe('locker_has_bookings');
  });

  test('takes it off the map and the lists, and keeps its rentals', async () => {
    await (await goOut(world)).bringBack();
    await retire();

    expect([...(await read('/lockers')).lockers, ...(await read('/fleet')).lockers]).toEqual([]);
    expect((await read(`/rentals?lockerId=${world.locker.id}`)).rentals).toHaveLength(1);
  });
});

test('the second of two operators who edit one beach is told', async () => {
  const { version } = world.beach;
  await world.beach.edit({ version, maxDistanceM: 300 });
  expect(await refusalOf(world.beach.edit({ version, name: 'Cala Nova' }))).toBe(
    'edited_meanwhile',
  );
});

test('a beach that is saved twice is added once', async () => {
  const beach = { ...BEACH, requestId: randomUUID() };
  await atOnce(2, () => world.operator.post('/beaches', beach));
  expect((await read('/beaches')).beaches).toHaveLength(2);
});

test('a locker that is saved twice is added once, with one address', async () => {
  const locker = { ...BEACH, beachId: world.beach.id, requestId: randomUUID() };
  const [first, second] = await atOnce(2, () => world.operator.post('/lockers', locker));
  expect(second).toMatchObject({ id: first.id, relayUrl: first.relayUrl });
});

test('a beach cannot move away from its lockers', async () => {
  expect(await refusalOf(world.beach.edit({ lat: BEACH.lon, lon: BEACH.lat }))).toBe(
    'beach_far_from_lockers',
  );
});

test('an out-of-service locker that goes offline with its board out raises an alert', async () => {
  await goOut(world);
  await world.locker.setOutOfService(true);
  await world.locker.unplug();
  await world.advanceTimeAndRunJobs(5 * MINUTE);
  expect(await world.operator.openAlerts('locker_offline')).toHaveLength(1);
});

test('of two operators who delete their accounts at once, one has to stay', async () => {
  const second = await addOperator(world, 'second@example.com');
  const { refused } = await race([world.operator.delete('/me'), second.delete('/me')]);
  expect(refused).toEqual(['last_operator']);
});

test('mail that was queued does not reach a removed operator', async () => {
  await (await goOut(world)).report({ category: 'safety' });
  await revokeOperatorRole(world.db, world.operator.email);
  await world.runJobs();
  expect(subjectsFor(world.operator)).toEqual([]);
});
