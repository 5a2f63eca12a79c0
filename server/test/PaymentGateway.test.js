import { CARD, startHyperswitchPeer } from '@paddlehatch/dev';

import { PaymentGateway } from '../src/services/PaymentGateway.js';
import { TEST_CARDS } from './support/FakePaymentGateway.js';

const PAYMENT = { paymentId: 'payment-1', amountCents: 2400, currency: 'EUR' };
const REFUND = { refundId: 'refund-1', paymentId: 'payment-1', amountCents: 2400 };

let peer;
let gateway;
beforeEach(async () => {
  peer = await startHyperswitchPeer();
  gateway = new PaymentGateway(peer);
});
afterEach(() => peer.close());

function charge(number = TEST_CARDS.paid) {
  const card = { ...CARD, number, holder: 'Ana Ruiz' };
  return gateway.charge({ ...PAYMENT, card, returnUrl: 'https://paddlehatch.example/return' });
}

test.each([
  [TEST_CARDS.paid, { status: 'paid', amountCents: 2400 }],
  [TEST_CARDS.declined, { status: 'declined' }],
  [TEST_CARDS.bankCheck, { status: 'pending', actionUrl: 'https://bank.example/payment-1' }],
])('the card %s comes out as %j', async (number, outcome) => {
  expect(await charge(number)).toMatchObject(outcome);
});

test('a repeated charge sends the card once', async () => {
  await charge();
  expect(await charge()).toMatchObject({ status: 'paid' });
  expect(peer.requests.filter((request) => request.path.endsWith('confirm'))).toHaveLength(1);
});

test('a gateway that is down closes the payment, since no card was sent', async () => {
  peer.close();
  expect(await charge()).toMatchObject({ status: 'closed' });
});

test('cancelling a charge that was never answered tells that it was paid', async () => {
  peer.silentOn = /confirm/;
  gateway = new PaymentGateway({ ...peer, timeout: 500 });
  await expect(charge()).rejects.toThrow('timeout');
  expect(await gateway.cancel(PAYMENT)).toMatchObject({ status: 'paid' });
});

test('cancelling before the charge arrives keeps it from going through', async () => {
  expect(await gateway.cancel(PAYMENT)).toMatchObject({ status: 'closed' });
  expect(await charge()).toMatchObject({ status: 'closed' });
});

test('a payment that is still processing stays pending', async () => {
  await charge();
  peer.payments.get(PAYMENT.paymentId).status = 'processing';
  expect(await gateway.cancel(PAYMENT)).toMatchObject({ status: 'pending' });
});

test.each([2400, 500])('a repeated refund of %i is found, not paid again', async (amountCents) => {
  await charge();
  await gateway.refund({ ...REFUND, amountCents });
  expect(await gateway.refund({ ...REFUND, amountCents })).toBe('succeeded');
  expect(peer.refunds.size).toBe(1);
});

test('a refund under review is pending', async () => {
  await charge();
  peer.refundStatus = 'review';
  expect(await gateway.refund(REFUND)).toBe('pending');
});

test('a refund that the gateway refuses has failed', async () => {
  await charge();
  expect(await gateway.refund({ ...REFUND, amountCents: 9900 })).toBe('failed');
});
