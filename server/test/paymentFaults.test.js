import { HOUR, MINUTE } from '@paddlehatch/rules';
import supertest from 'supertest';

import { bodyOf, refusalOf } from './support/callers.js';
import { TEST_CARDS } from './support/FakePaymentGateway.js';
import { freshWorld } from './support/freshWorld.js';
import { atOnce, createGate, eventually } from './support/waiting.js';
import { CARD } from './support/World.js';

const world = freshWorld();
const send = (order) => world.renter.post('/bookings', order);
const bookings = async () => (await bodyOf(world.renter.get('/bookings'))).bookings;

function fail() {
  throw new Error('No answer');
}

/** Sends the order, and holds its charge up `moment` ('before' or 'after') the money moves. */
async function sendAndStall(order, moment) {
  const gate = createGate();
  world.gateway[moment] = (call) => call === 'charge' && gate.pass();
  const answer = send(order).then((response) => response);
  await eventually(() => gate.waiting);
  return () => {
    gate.open();
    return answer;
  };
}

test('retries during a slow charge lead to the one booking, never to “slot taken”', async () => {
  const order = world.order();
  const finish = await sendAndStall(order, 'before');

  const retries = await atOnce(3, () => send(order));
  const { body: booking } = await finish();

  expect(retries.map((retry) => retry.status)).toEqual([202, 202, 202]);
  expect(await bodyOf(send(order))).toMatchObject({ id: booking.id, state: 'reserved' });
  expect(world.gateway.charged).toHaveLength(1);
});

test('a hold is hidden from its renter and keeps the slot from others', async () => {
  const finish = await sendAndStall(world.order(), 'before');
  const rival = await world.addRenter();

  expect(await bookings()).toEqual([]);
  expect(await refusalOf(rival.post('/bookings', world.order()))).toBe('slot_taken');
  await finish();
});

test('another renter’s request id gives nothing away', async () => {
  const { paymentId } = await world.book();
  const rival = await world.addRenter();
  const order = world.order({ requestId: paymentId, locker: await world.addLocker() });

  expect(await refusalOf(rival.post('/bookings', order))).toBe('request_id_used');
  expect(await refusalOf(rival.get(`/payments/${paymentId}`))).toBe('not_found');
});

test('a charge whose answer is lost becomes a booking', async () => {
  world.gateway.after = (call) => call === 'charge' && fail();
  expect((await send(world.order())).status).toBe(202);

  await world.skip(2 * MINUTE);

  expect(await bookings()).toMatchObject([{ state: 'reserved' }]);
});

test('a server that stops between the hold and the charge can never charge later', async () => {
  const finish = await sendAndStall(world.order(), 'before');
  await world.skip(2 * MINUTE);

  expect((await finish()).body.code).toBe('payment_failed');
  expect(world.gateway.charged).toEqual([]);
});

test('a server that stops between the charge and the booking leaves one booking', async () => {
  const finish = await sendAndStall(world.order(), 'after');
  await world.skip(2 * MINUTE);
  expect(await bookings()).toHaveLength(1);

  await finish();
  await world.runJobs();

  expect(world.inbox.mails.map((mail) => mail.subject)).toEqual(['Your board is booked']);
});

test('a charge that comes to light after its slot was given up is refunded', async () => {
  const order = world.order();
  world.gateway.after = fail;
  await send(order);
  await world.skip(2 * MINUTE);
  expect(await refusalOf(send(order))).toBe('payment_unconfirmed');

  world.gateway.after = () => {};
  await world.skip(MINUTE);

  expect(await bookings()).toEqual([]);
  expect(world.gateway.refunded).toMatchObject([{ paymentId: order.requestId, amountCents: 1200 }]);
});

test('a charge that is only recovered after the check-in window is refunded', async () => {
  world.gateway.after = (call) => call === 'charge' && fail();
  await send(world.order());
  await world.skip(40 * MINUTE);
  expect(world.gateway.refunded).toMatchObject([{ amountCents: 1200 }]);
});

test('a charge for the wrong amount buys nothing and goes back', async () => {
  world.gateway.charge = async () => ({ status: 'paid', amountCents: 700 });
  expect(await refusalOf(send(world.order()))).toBe('payment_unconfirmed');
  await world.runJobs();
  expect(world.gateway.refunded).toMatchObject([{ amountCents: 700 }]);
});

describe('3-D Secure', () => {
  let paymentId;
  beforeEach(async () => {
    const order = world.order({ card: { ...CARD, number: TEST_CARDS.bankCheck } });
    ({ paymentId } = await bodyOf(send(order)));
  });
  const comeBack = () =>
    supertest(world.server.url).get(`/payments/${paymentId}/return?status=succeeded`);

  test('books the slot when the bank sends the renter back, also after five minutes', async () => {
    await world.skip(5 * MINUTE);
    world.gateway.answerBankCheck(paymentId, true);
    await comeBack();
    expect(await bookings()).toMatchObject([{ state: 'reserved' }]);
  });

  test('believes nothing in the return address', async () => {
    await comeBack();
    expect(await bookings()).toEqual([]);
  });

  test('reports a check that failed as a decline', async () => {
    world.gateway.answerBankCheck(paymentId, false);
    expect(await refusalOf(world.renter.get(`/payments/${paymentId}`))).toBe('card_declined');
  });

  test.each([
    ['the renter gives up', () => world.renter.post(`/payments/${paymentId}/abandon`)],
    ['ten minutes pass', () => world.skip(10 * MINUTE)],
  ])('frees the slot when %s', async (_name, leave) => {
    await leave();
    expect(await world.book()).toMatchObject({ state: 'reserved' });
  });
});

describe('a refund', () => {
  let booking;
  beforeEach(async () => {
    booking = await world.book({ startAt: '2027-07-12T10:00:00+02:00' });
    await booking.cancel();
  });

  test('whose answer is lost is paid once', async () => {
    world.gateway.after = fail;
    await world.runJobs();
    world.gateway.after = () => {};
    await world.skip(MINUTE);

    expect(world.gateway.refunded).toHaveLength(1);
    expect(await booking.now()).toMatchObject({ refunds: [{ status: 'succeeded' }] });
  });

  test.each([
    ['pending', 1],
    ['failed', 2],
  ])('that was %s is paid in the end, under %i id(s)', async (outcome, idsUsed) => {
    world.gateway.refundOutcome = outcome;
    await world.runJobs();
    world.gateway.refundOutcome = 'succeeded';
    await world.skip(MINUTE);

    expect(world.gateway.refunded).toHaveLength(1);
    expect(world.gateway.refunds.size).toBe(idsUsed);
  });

  test('that is still unpaid after a day is brought to the operator', async () => {
    world.gateway.before = fail;
    await world.skip(24 * HOUR);
    expect(await world.openAlerts('refund_failing')).toHaveLength(1);
  });

  test('that keeps failing is brought to the operator', async () => {
    world.gateway.refundOutcome = 'failed';
    for (let tries = 0; tries < 3; tries += 1) await world.skip(HOUR);
    expect(await world.openAlerts()).toMatchObject([{ kind: 'refund_failing' }]);
  });
});
