// What the server relies on of any PaymentGateway. Each step's `run` must give its `expected`.
import { randomUUID } from 'node:crypto';

const AMOUNT_CENTS = 2400;

/** What the steps act with: a new payer and payment at this gateway. */
export function createTrial({ gateway, cards, currency = 'EUR', answerBankCheck }) {
  const payer = { id: randomUUID(), name: 'Ana Ruiz', email: 'ana@example.com' };
  const payment = { paymentId: randomUUID(), amountCents: AMOUNT_CENTS, currency };
  const order = {
    ...payment,
    payer,
    description: 'Paddlehatch gateway check',
    returnUrl: 'https://paddlehatch.example/return',
    browser: {
      ipAddress: '192.0.2.1',
      userAgent: 'Paddlehatch',
      language: 'en-GB',
      screenWidth: 390,
      screenHeight: 844,
      timeZoneOffset: 0,
    },
  };

  function charge(kind = 'paid', changes = {}) {
    const card = { number: cards[kind], expMonth: 12, expYear: 2035, cvc: '123' };
    return gateway.charge({ ...order, card, ...changes });
  }

  async function pay(changes) {
    await charge('paid', changes);
    return gateway.capture(payment);
  }

  const chargeSaved = (id) =>
    gateway.charge({ ...order, paymentId: randomUUID(), savedCard: { id, cvc: '123' } });

  /** A processor may take hours over a refund, so one that is pending counts as accepted. */
  async function refund(amountCents, refundId = randomUUID()) {
    const { status, code } = await gateway.refund({
      refundId,
      paymentId: payment.paymentId,
      amountCents,
    });
    return { status: status === 'failed' ? 'failed' : 'accepted', code };
  }

  return { gateway, payer, payment, charge, chargeSaved, pay, refund, answerBankCheck };
}

export const GATEWAY_CONTRACT = [
  {
    name: 'a good card is authorized, and paid once it is captured',
    expected: ['authorized', 'paid'],
    run: async ({ gateway, payment, charge }) => [await charge(), await gateway.capture(payment)],
  },
  {
    name: 'a bad card is declined',
    expected: ['declined'],
    run: async ({ charge }) => [await charge('declined')],
  },
  {
    name: 'charging, capturing or cancelling a paid payment only tells that it is paid',
    expected: ['paid', 'paid', 'paid'],
    async run({ gateway, payment, charge, pay }) {
      await pay();
      return [await charge(), await gateway.capture(payment), await gateway.cancel(payment)];
    },
  },
  {
    name: 'a payment that is cancelled first cannot be charged',
    expected: ['closed', 'closed'],
    run: async ({ gateway, payment, charge }) => [await gateway.cancel(payment), await charge()],
  },
  {
    name: 'an authorization that is cancelled cannot be captured',
    expected: ['closed', 'closed'],
    async run({ gateway, payment, charge }) {
      await charge();
      return [await gateway.cancel(payment), await gateway.capture(payment)];
    },
  },
  {
    name: 'a bank check waits, and can be cancelled',
    expected: ['pending', 'closed'],
    run: async ({ gateway, payment, charge }) => [
      await charge('bankCheck'),
      await gateway.cancel(payment),
    ],
  },
  {
    name: 'a bank check that is approved is authorized',
    needsPerson: true,
    expected: ['authorized'],
    async run({ gateway, payment, charge, answerBankCheck }) {
      await charge('bankCheck');
      answerBankCheck(payment.paymentId, true);
      return [await gateway.lookUp(payment)];
    },
  },
  {
    name: 'a bank check that is refused is declined',
    needsPerson: true,
    expected: ['declined'],
    async run({ gateway, payment, charge, answerBankCheck }) {
      await charge('bankCheck');
      answerBankCheck(payment.paymentId, false);
      return [await gateway.lookUp(payment)];
    },
  },
  {
    name: 'a full refund can be repeated under its id, and leaves nothing to refund',
    expected: ['accepted', 'accepted', 'failed'],
    async run({ pay, refund }) {
      await pay();
      const refundId = randomUUID();
      return [
        await refund(AMOUNT_CENTS, refundId),
        await refund(AMOUNT_CENTS, refundId),
        await refund(100),
      ];
    },
  },
  {
    name: 'a part refund that is repeated counts once',
    expected: ['accepted', 'accepted', 'accepted'],
    async run({ pay, refund }) {
      await pay();
      const refundId = randomUUID();
      return [
        await refund(500, refundId),
        await refund(500, refundId),
        await refund(AMOUNT_CENTS - 500),
      ];
    },
  },
  {
    name: 'a remembered card pays until it is removed',
    expected: ['authorized', 'declined'],
    async run({ gateway, pay, chargeSaved }) {
      const { savedCardId } = await pay({ rememberAt: new Date() });
      const before = await chargeSaved(savedCardId);
      await gateway.removeCard(savedCardId);
      await gateway.removeCard(savedCardId);
      return [before, await chargeSaved(savedCardId)];
    },
  },
  {
    name: 'removing the payer, even twice, removes their card',
    expected: ['declined'],
    async run({ gateway, payer, pay, chargeSaved }) {
      const { savedCardId } = await pay({ rememberAt: new Date() });
      await gateway.removePayer(payer.id);
      await gateway.removePayer(payer.id);
      return [await chargeSaved(savedCardId)];
    },
  },
];
