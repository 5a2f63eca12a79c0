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
  refundOutcome = 'succeeded';
  before = (_call) => {};
  after = (_call) => {};

  constructor(bankUrl = 'https://bank.example') {
    this.bankUrl = bankUrl;
  }

  charge({ paymentId, amountCents, card, returnUrl }) {
    return this.#call('charge', () => {
      if (!this.payments.has(paymentId)) {
        const outcome = this.#outcomeFor(card, paymentId);
        this.payments.set(paymentId, { paymentId, amountCents, returnUrl, ...outcome });
      }
      return { ...this.payments.get(paymentId) };
    });
  }

  lookUp({ paymentId }) {
    return this.#call('lookUp', () => ({ status: 'pending', ...this.payments.get(paymentId) }));
  }

  cancel({ paymentId }) {
    return this.#call('cancel', () => {
      const { status = 'pending' } = this.payments.get(paymentId) ?? {};
      if (status === 'pending') this.payments.set(paymentId, { paymentId, status: 'closed' });
      return { ...this.payments.get(paymentId) };
    });
  }

  // It pays whatever it is asked to, so that a double refund shows up instead of being refused.
  refund({ refundId, paymentId, amountCents }) {
    return this.#call('refund', () => {
      const { status = 'pending' } = this.refunds.get(refundId) ?? {};
      if (status === 'pending') {
        this.refunds.set(refundId, { paymentId, amountCents, status: this.refundOutcome });
      }
      return this.refunds.get(refundId).status;
    });
  }

  /** The renter finishes 3-D Secure. Gives the address that the bank then sends them to. */
  answerBankCheck(paymentId, isApproved) {
    const payment = this.payments.get(paymentId);
    if (payment.status === 'pending') payment.status = isApproved ? 'paid' : 'declined';
    return payment.returnUrl;
  }

  get charged() {
    return [...this.payments.values()].filter((payment) => payment.status === 'paid');
  }

  get refunded() {
    return [...this.refunds.values()].filter((refund) => refund.status === 'succeeded');
  }

  #outcomeFor({ number }, paymentId) {
    if (number === TEST_CARDS.declined) return { status: 'declined' };
    if (number !== TEST_CARDS.bankCheck) return { status: 'paid' };
    return { status: 'pending', actionUrl: `${this.bankUrl}/${paymentId}` };
  }

  async #call(name, effect) {
    await this.before(name);
    const result = effect();
    await this.after(name);
    return result;
  }
}
