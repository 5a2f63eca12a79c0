import {
  confirmationBody,
  creationBody,
  isUntried,
  needsRenter,
  outcomeOf,
  refundOutcomeOf,
} from './hyperswitch/bodies.js';
import { createHyperswitchClient } from './hyperswitch/client.js';

const DUPLICATE = 'HE_01';
const MISSING = 'HE_02';
const CUSTOMER_DELETED = 'IR_11';
const CUSTOMER_EXISTS = 'IR_12';

/** Waits for the call, and takes a refusal with one of these codes as success. */
async function allowing(codes, call) {
  try {
    await call;
  } catch (error) {
    if (!codes.includes(error.code)) throw error;
  }
}

/**
 * Payments through a self-hosted Hyperswitch. Every call can be repeated under the same id, and one
 * that throws has told us nothing.
 *
 * `charge`, `capture`, `lookUp` and `cancel` give `{status, amountCents, actionUrl, savedCardId,
 * code}`. The status is pending, authorized, paid, declined or closed (over, and unpaid).
 */
export class PaymentGateway {
  constructor(settings) {
    this.http = createHyperswitchClient(settings);
  }

  /** Has the bank set the amount aside. Only `capture` takes it. */
  async charge(order) {
    const canRemember = order.rememberAt && (await this.#addCustomer(order.payer));
    const request = { ...order, rememberAt: canRemember ? order.rememberAt : null };

    try {
      const created = await this.#create(request);
      if (!isUntried(created)) return outcomeOf(created);
      if (order.savedCard) request.cardToken = await this.#findCardToken(order);
    } catch (error) {
      // The card has not been sent, so no money can have moved.
      return { status: 'closed', code: error.code };
    }
    if (order.savedCard && !request.cardToken) {
      return { status: 'declined', code: 'card_not_saved' };
    }

    try {
      const confirmed = await this.http.post(
        `/payments/${order.paymentId}/confirm`,
        confirmationBody(request),
      );
      return await this.#cancelIfUnanswerable(order, confirmed);
    } catch (error) {
      if (!error.isRefusal) throw error;
      return { ...(await this.cancel(order)), code: error.code };
    }
  }

  capture(payment) {
    return this.#actOrLookUp(payment, 'capture', { amount_to_capture: payment.amountCents });
  }

  async lookUp(payment) {
    return this.#cancelIfUnanswerable(payment, await this.#retrieve(payment));
  }

  /** Makes sure that the payment can never go through, or tells what became of it. */
  async cancel({ paymentId, amountCents, currency }) {
    try {
      // A payment that is not there yet could still be on its way, so its id is taken first.
      await allowing(
        [DUPLICATE],
        this.http.post('/payments', creationBody({ paymentId, amountCents, currency })),
      );
    } catch (error) {
      if (!error.isRefusal) throw error;
      if (!(await this.#exists({ paymentId }))) return { status: 'closed', code: error.code };
    }
    return this.#actOrLookUp({ paymentId }, 'cancel', { cancellation_reason: 'abandoned' });
  }

  /** Gives `{status, code}`: succeeded, pending or failed. Only a failure makes a new id safe. */
  async refund({ refundId, paymentId, amountCents }) {
    let refusal;
    try {
      const body = { refund_id: refundId, payment_id: paymentId, amount: amountCents };
      return refundOutcomeOf(await this.http.post('/refunds', body));
    } catch (error) {
      if (!error.isRefusal) throw error;
      refusal = error;
    }

    // A repeat can be refused for its amount as well as for its id, so any refusal is looked up.
    try {
      return refundOutcomeOf(await this.http.get(`/refunds/${refundId}?force_sync=true`));
    } catch (error) {
      if (error.code !== MISSING) throw error;
      return { status: 'failed', code: refusal.code };
    }
  }

  removeCard(savedCardId) {
    return allowing([MISSING], this.http.delete(`/payment_methods/${savedCardId}`));
  }

  /** Takes the payer's cards too. */
  removePayer(payerId) {
    return allowing([MISSING, CUSTOMER_DELETED], this.http.delete(`/customers/${payerId}`));
  }

  /** Returns whether the customer exists. If not, the payment goes ahead without saving the card. */
  async #addCustomer(payer) {
    try {
      await this.http.post('/customers', { customer_id: payer.id });
      return true;
    } catch (error) {
      return error.code === CUSTOMER_EXISTS;
    }
  }

  async #findCardToken({ payer, savedCard }) {
    const { customer_payment_methods: cards } = await this.http.get(
      `/customers/${payer.id}/payment_methods`,
    );
    return cards.find((card) => card.payment_method_id === savedCard.id)?.payment_token;
  }

  async #create(request) {
    try {
      return await this.http.post('/payments', creationBody(request));
    } catch (error) {
      if (error.code !== DUPLICATE) throw error;
      return this.#retrieve(request);
    }
  }

  /** Some processors run the bank's check in a hidden frame or an SDK, and we can only open a page. */
  async #cancelIfUnanswerable(payment, found) {
    const outcome = outcomeOf(found);
    if (!needsRenter(found) || outcome.actionUrl) return outcome;
    return { ...(await this.cancel(payment)), code: `next_action ${found.next_action?.type}` };
  }

  async #actOrLookUp(payment, action, body) {
    try {
      return outcomeOf(await this.http.post(`/payments/${payment.paymentId}/${action}`, body));
    } catch (error) {
      if (!error.isRefusal) throw error;
      return { ...outcomeOf(await this.#retrieve(payment)), code: error.code };
    }
  }

  async #exists(payment) {
    try {
      return Boolean(await this.#retrieve(payment));
    } catch (error) {
      if (error.code !== MISSING) throw error;
      return false;
    }
  }

  #retrieve({ paymentId }) {
    return this.http.get(`/payments/${paymentId}?force_sync=true`);
  }
}
