import { book, CARD, freshWorld, orderFor, refusalOf } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { TEST_CARDS } from './support/FakePaymentGateway.js';
import { fail } from './support/gatewayFailure.js';

const world = freshWorld();
const send = (order) => world.renter.post('/bookings', order);
const tomorrow = () => orderFor(world.locker, { startAt: '2027-07-11T10:00:00+02:00' });
const withBankCheck = () =>
  orderFor(world.locker, { card: { ...CARD, number: TEST_CARDS.bankCheck } });

test('a new order cancels the bank check that was left open', async () => {
  const { paymentId } = await send(withBankCheck());

  expect(await book(world)).toMatchObject({ state: 'reserved' });
  expect(await refusalOf(world.renter.get(`/payments/${paymentId}`))).toBe('payment_failed');
});

test('a new order is answered with the old one, if that turns out to be paid', async () => {
  world.gateway.after = (call) => call === 'capture' && fail();
  const { paymentId } = await send(orderFor(world.locker));

  expect(await send(tomorrow())).toMatchObject({ state: 'reserved', paymentId });
  expect(world.gateway.charged).toHaveLength(1);
});

test('a new order is answered with the old one, while that is unknown', async () => {
  world.gateway.after = fail;
  const { paymentId } = await send(orderFor(world.locker));

  expect(await send(tomorrow())).toMatchObject({ status: 'pending', paymentId });
  expect(world.gateway.payments.size).toBe(1);
});

test('a new order is refused while an old one without a hold is unknown', async () => {
  world.gateway.after = fail;
  await send(orderFor(world.locker));
  await world.advanceTimeAndRunJobs(2 * MINUTE);

  expect(await refusalOf(send(tomorrow()))).toBe('payment_unsettled');
});

test('an order that arrives after it was given up charges nothing', async () => {
  const order = orderFor(world.locker);
  expect(await refusalOf(world.renter.post(`/payments/${order.requestId}/abandon`))).toBe(
    'not_found',
  );

  expect(await refusalOf(send(order))).toBe('payment_failed');
  expect(world.gateway.payments.size).toBe(0);
});

test('a repeated order gets its first outcome, whatever it now says', async () => {
  const order = orderFor(world.locker);
  const { id } = await send(order);
  expect(await send({ ...order, adults: 1 })).toMatchObject({ id, adults: 2 });
});
