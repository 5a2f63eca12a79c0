import {
  addLocker,
  addRenter,
  atOnce,
  book,
  CARD,
  createGate,
  eventually,
  freshWorld,
  orderFor,
  refusalOf,
} from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import supertest from 'supertest';

import { TEST_CARDS } from './support/FakePaymentGateway.js';
import { fail } from './support/gatewayFailure.js';

const world = freshWorld();
const send = (order) => world.renter.post('/bookings', order);
const bookings = async () => (await world.renter.get('/bookings')).bookings;

/** Sends the order, and holds its charge up `moment` ('before' or 'after') the money moves. */
async function sendAndStall(order, moment) {
  const gate = createGate();
  world.gateway[moment] = (call) => call === 'charge' && gate.pass();
  const answer = send(order);
  await eventually(() => gate.waiting);
  return () => {
    gate.open();
    return answer;
  };
}

test('retries during a slow charge lead to the one booking, never to “slot taken”', async () => {
  const order = orderFor(world.locker);
  const finish = await sendAndStall(order, 'before');

  const retries = await atOnce(3, () => send(order));
  const booking = await finish();

  expect(retries.map((retry) => retry.status)).toEqual(['pending', 'pending', 'pending']);
  expect(await send(order)).toMatchObject({ id: booking.id, state: 'reserved' });
  expect(world.gateway.charged).toHaveLength(1);
});

test('a hold is hidden from its renter and keeps the slot from others', async () => {
  const finish = await sendAndStall(orderFor(world.locker), 'before');
  const rival = await addRenter(world);

  expect(await bookings()).toEqual([]);
  expect(await refusalOf(rival.post('/bookings', orderFor(world.locker)))).toBe('slot_taken');
  await finish();
});

test('another renter’s request id gives nothing away', async () => {
  const { paymentId } = await book(world);
  const rival = await addRenter(world);
  const order = orderFor(await addLocker(world), { requestId: paymentId });

  expect(await refusalOf(rival.post('/bookings', order))).toBe('request_id_used');
  expect(await refusalOf(rival.get(`/payments/${paymentId}`))).toBe('not_found');
});

test('a charge whose answer is lost becomes a booking', async () => {
  world.gateway.after = (call) => call === 'charge' && fail();
  expect(await world.renter.send('post', '/bookings', orderFor(world.locker))).toMatchObject({
    status: 202,
  });

  await world.advanceTimeAndRunJobs(2 * MINUTE);

  expect(await bookings()).toMatchObject([{ state: 'reserved' }]);
});

test('a charge that is held up past its hold takes no money', async () => {
  const finish = await sendAndStall(orderFor(world.locker), 'before');
  await world.advanceTimeAndRunJobs(2 * MINUTE);

  expect(await refusalOf(finish())).toBe('payment_failed');
  expect(world.gateway.charged).toEqual([]);
});

test('an answer that arrives after recovery has booked the slot sends no second receipt', async () => {
  const finish = await sendAndStall(orderFor(world.locker), 'after');
  await world.advanceTimeAndRunJobs(2 * MINUTE);
  expect(await bookings()).toHaveLength(1);

  await finish();
  await world.runJobs();

  expect(world.inbox.mails.map((mail) => mail.subject)).toEqual(['Your board is booked']);
});

test('a capture that comes to light after its slot was given up is refunded', async () => {
  const order = orderFor(world.locker);
  world.gateway.after = (call) => call !== 'charge' && fail();
  await send(order);
  await world.advanceTimeAndRunJobs(2 * MINUTE);
  expect(await refusalOf(send(order))).toBe('payment_unconfirmed');

  world.gateway.after = () => {};
  await world.advanceTimeAndRunJobs(MINUTE);

  expect(await bookings()).toEqual([]);
  expect(world.gateway.refunded).toMatchObject([{ paymentId: order.requestId, amountCents: 1200 }]);
});

test('an authorization that is only found after the check-in window is never captured', async () => {
  world.gateway.after = (call) => call === 'charge' && fail();
  await send(orderFor(world.locker));
  await world.advanceTimeAndRunJobs(40 * MINUTE);
  expect([...world.gateway.payments.values()]).toMatchObject([{ status: 'closed' }]);
});

test('a capture of the wrong amount buys nothing and goes back', async () => {
  const order = orderFor(world.locker);
  world.gateway.before = (call) => {
    if (call === 'capture') world.gateway.payments.get(order.requestId).amountCents = 700;
  };
  expect(await refusalOf(send(order))).toBe('payment_unconfirmed');
  await world.runJobs();
  expect(world.gateway.refunded).toMatchObject([{ amountCents: 700 }]);
});

describe('3-D Secure', () => {
  let paymentId;
  beforeEach(async () => {
    const order = orderFor(world.locker, { card: { ...CARD, number: TEST_CARDS.bankCheck } });
    ({ paymentId } = await send(order));
  });
  const comeBack = () =>
    supertest(world.server.url).get(`/payments/${paymentId}/return?status=succeeded`).expect(200);

  test('books the slot when the bank sends the renter back, also after five minutes', async () => {
    await world.advanceTimeAndRunJobs(5 * MINUTE);
    world.gateway.answerBankCheck(paymentId, true);
    await comeBack();
    expect(await bookings()).toMatchObject([{ state: 'reserved' }]);
  });

  test('believes nothing in the return address', async () => {
    await comeBack();
    expect(await world.renter.get(`/payments/${paymentId}`)).toMatchObject({ status: 'pending' });
    expect(await bookings()).toEqual([]);
  });

  test('reports a check that failed as a decline', async () => {
    world.gateway.answerBankCheck(paymentId, false);
    expect(await refusalOf(world.renter.get(`/payments/${paymentId}`))).toBe('card_declined');
  });

  test.each([
    ['the renter gives up', () => refusalOf(world.renter.post(`/payments/${paymentId}/abandon`))],
    ['ten minutes pass', () => world.advanceTimeAndRunJobs(10 * MINUTE)],
  ])('frees the slot when %s', async (_name, leave) => {
    await leave();
    expect(await book(world)).toMatchObject({ state: 'reserved' });
  });
});
