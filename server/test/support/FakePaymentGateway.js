export const TEST_CARDS = {
  paid: '4242424242424242',
  declined: '4000000000000002',
  bankCheck: '4000003800000446',
};

/**
 * PaymentGateway's interface, in memory. `before` and `after` run around each call's effect:
 * replace them with something that waits or throws to make the gateway slow, down or silent.
 */
export class FakePaymentGateway {
  payments = new Map();
  refunds = new Map();
  cards = new Map();
  refundOutcome = 'succeeded';
  before = (_call) => {};
  after = (_call) => {};

  constructor(bankUrl = 'https://bank.example') {
    this.bankUrl = bankUrl;
  }

  charge({ paymentId, amountCents, currency, payer, card, savedCard, rememberAt, returnUrl }) {
    return this.#callOnPayment('charge', paymentId, (earlier) => {
      if (earlier) return;
      const payment = { paymentId, amountCents, currency, returnUrl, status: 'pending' };
      this.payments.set(paymentId, payment);

      const used = savedCard
        ? this.cards.get(savedCard.id)
        : { number: card.number, payerId: payer.id };
      if (rememberAt) payment.cardToSave = used;

      if (used?.payerId !== payer.id || used.number === TEST_CARDS.declined) {
        payment.status = 'declined';
      } else if (used.number === TEST_CARDS.bankCheck) {
        payment.actionUrl = `${this.bankUrl}/${paymentId}`;
      } else this.#authorize(payment);
    });
  }

  capture({ paymentId }) {
    return this.#callOnPayment('capture', paymentId, (payment) => {
      if (payment.status === 'authorized') payment.status = 'paid';
    });
  }

  lookUp({ paymentId }) {
    return this.#callOnPayment('lookUp', paymentId, (payment) => {
      if (!payment) throw new Error('No such payment');
    });
  }

  cancel({ paymentId }) {
    return this.#callOnPayment('cancel', paymentId, (payment) => {
      if (!payment) this.payments.set(paymentId, { paymentId, status: 'closed' });
      else if (['pending', 'authorized'].includes(payment.status)) payment.status = 'closed';
    });
  }

  refund({ refundId, paymentId, amountCents }) {
    return this.#call('refund', () => {
      const earlier = this.refunds.get(refundId);
      if (!earlier && amountCents > this.#refundableCents(paymentId)) {
        return { status: 'failed', code: 'IR_13' };
      }

      const status = !earlier || earlier.status === 'pending' ? this.refundOutcome : earlier.status;
      this.refunds.set(refundId, { paymentId, amountCents, status });
      return { status, code: status === 'failed' ? 'insufficient_funds' : undefined };
    });
  }

  removeCard(savedCardId) {
    return this.#call('removeCard', () => void this.cards.delete(savedCardId));
  }

  removePayer(payerId) {
    return this.#call('removePayer', () => {
      for (const [id, card] of this.cards) if (card.payerId === payerId) this.cards.delete(id);
    });
  }

  /** The renter finishes 3-D Secure. Gives the address that the bank then sends them to. */
  answerBankCheck(paymentId, isApproved) {
    const payment = this.payments.get(paymentId);
    if (payment.status === 'pending' && isApproved) this.#authorize(payment);
    if (payment.status === 'pending') payment.status = 'declined';
    return payment.returnUrl;
  }

  get charged() {
    return [...this.payments.values()].filter((payment) => payment.status === 'paid');
  }

  get refunded() {
    return [...this.refunds.values()].filter((refund) => refund.status === 'succeeded');
  }

  #authorize(payment) {
    payment.status = 'authorized';
    if (!payment.cardToSave) return;
    const { payerId, number } = payment.cardToSave;
    payment.savedCardId = `card-${payerId}-${number.slice(-4)}`;
    this.cards.set(payment.savedCardId, payment.cardToSave);
  }

  #refundableCents(paymentId) {
    const payment = this.payments.get(paymentId);
    if (payment?.status !== 'paid') return 0;
    return [...this.refunds.values()]
      .filter((refund) => refund.paymentId === paymentId && refund.status !== 'failed')
      .reduce((left, refund) => left - refund.amountCents, payment.amountCents);
  }

  #callOnPayment(name, paymentId, effect) {
    return this.#call(name, () => {
      effect(this.payments.get(paymentId));
      const { status, amountCents, actionUrl, savedCardId } = this.payments.get(paymentId);
      return {
        status,
        amountCents,
        savedCardId,
        actionUrl: status === 'pending' ? actionUrl : undefined,
      };
    });
  }

  async #call(name, effect) {
    await this.before(name);
    const result = effect();
    await this.after(name);
    return result;
  }
}
