// What is particular to Hyperswitch. gatewayContract.test.js has what any gateway must do.
import { createTrial, PeerRefusal, startHyperswitchPeer } from '@paddlehatch/dev';

import { PaymentGateway } from '../src/services/PaymentGateway.js';
import { TEST_CARDS } from './support/FakePaymentGateway.js';

let peer;
let trial;
beforeEach(async () => {
  peer = await startHyperswitchPeer();
  trial = createTrial({ gateway: new PaymentGateway(peer), cards: TEST_CARDS });
});
afterEach(() => peer.close());

function refuse(pathEnd, status, code) {
  peer.beforeRequest = ({ path }) =>
    path.endsWith(pathEnd) && Promise.reject(new PeerRefusal(status, code));
}

test('a repeated charge sends the card once', async () => {
  await trial.charge();
  await trial.charge();
  expect(peer.requests.filter((request) => request.path.endsWith('confirm'))).toHaveLength(1);
});

test('a gateway that is down closes the payment, since no card was sent', async () => {
  peer.close();
  expect(await trial.charge()).toMatchObject({ status: 'closed', code: 'ECONNREFUSED' });
});

test.each([
  [400, 'IR_04'],
  [422, 'IR_05'],
  [422, 'IR_29'],
  [501, 'IR_00'],
  [200, 'HE_03'],
])('%i %s is a refusal, which closes the payment', async (status, code) => {
  refuse('/confirm', status, code);
  expect(await trial.charge()).toMatchObject({ status: 'closed', code });
});

test.each([
  [422, 'HE_00'],
  [500, 'HE_00'],
])('%i %s tells us nothing', async (status, code) => {
  refuse('/confirm', status, code);
  await expect(trial.charge()).rejects.toMatchObject({ code });
});

test('a bank check that has no page to open fails at once', async () => {
  peer.nextAction = { type: 'invoke_hidden_iframe' };
  expect(await trial.charge('bankCheck')).toMatchObject({
    status: 'closed',
    code: 'next_action invoke_hidden_iframe',
  });
});

test('a payment that is still processing stays pending', async () => {
  await trial.charge();
  peer.payments.get(trial.payment.paymentId).status = 'processing';
  expect(await trial.gateway.cancel(trial.payment)).toMatchObject({ status: 'pending' });
});

test('a payment that the gateway will not even create is closed by cancelling', async () => {
  refuse('/payments', 422, 'IR_06');
  expect(await trial.gateway.cancel(trial.payment)).toMatchObject({ status: 'closed' });
});

test('a refund under review is pending', async () => {
  await trial.pay();
  peer.refundStatus = 'review';
  expect(await trial.gateway.refund({ ...trial.payment, refundId: 'refund-1' })).toMatchObject({
    status: 'pending',
  });
});

test.each([
  ['there is no vault', () => (peer.hasVault = false)],
  ['the customer cannot be added', () => refuse('/customers', 500, 'HE_00')],
])('the payment stands when the card is not saved because %s', async (_name, breakSaving) => {
  breakSaving();
  expect(await trial.pay({ rememberAt: new Date() })).toMatchObject({
    status: 'paid',
    savedCardId: undefined,
  });
});
