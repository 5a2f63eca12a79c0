import { createSavedState } from '../tracking/savedState';

/** A payment's `stage` is sending, bank, confirming or offline, and in the end paid or refused. */
export function isSettled(payment) {
  return payment.stage === 'paid' || payment.stage === 'refused';
}

/** The request died with the app, so only the server knows what became of it. */
function afterRestart({ payment }) {
  return { payment: payment?.stage === 'sending' ? { ...payment, stage: 'confirming' } : payment };
}

/**
 * The renter's one payment, kept on the phone from before it is sent until they have seen how it
 * ended. The card is never part of it.
 */
export function createCheckout({ device, api, t, onPaid, onRefused }) {
  const state = createSavedState({
    storage: device.storage,
    key: 'payment',
    initial: { payment: null },
    upgrade: afterRestart,
  });
  const current = () => state.get().payment;

  async function update(id, changes) {
    const payment = current();
    if (payment?.id !== id || isSettled(payment)) return;
    const updated = { ...payment, ...changes };
    if (JSON.stringify(updated) === JSON.stringify(payment)) return;

    await state.change({ payment: updated });
    if (updated.stage === 'refused') onRefused();
    if (updated.actionUrl && !payment.actionUrl && !payment.isCancelling) openBankCheck();
  }

  function takeAnswer(id, answer) {
    if (answer.status !== 'pending') {
      onPaid(answer);
      return update(id, { stage: 'paid', bookingId: answer.id });
    }
    // It may be an older payment, which stands in the way of this one.
    const { paymentId, purchase, actionUrl } = answer;
    return update(id, {
      id: paymentId,
      purchase,
      actionUrl,
      stage: actionUrl ? 'bank' : 'confirming',
    });
  }

  function takeRefusal(id, { code, message }) {
    return update(id, { stage: 'refused', refusal: { code, message } });
  }

  function takeSilence(id, { code }) {
    return update(id, { stage: code === 'no_connection' ? 'offline' : 'confirming' });
  }

  /** `send(requestId)` posts the order. Resolves with the payment as it stands after the reply. */
  async function pay({ purchase, send }) {
    if (current()) return current();
    const id = device.system.newId();
    await state.change({ payment: { id, purchase, stage: 'sending' } });
    try {
      await takeAnswer(id, await send(id));
    } catch (error) {
      await (error.isRefusal ? takeRefusal(id, error) : takeSilence(id, error));
    }
    return current();
  }

  /** Asks the server once what has become of the payment. */
  async function check() {
    const { id, isCancelling } = current();
    try {
      await takeAnswer(
        id,
        await (isCancelling ? api.checkout.abandon(id) : api.checkout.payment(id)),
      );
    } catch (error) {
      if (error.code === 'not_found') await takeUnknownId(id, isCancelling);
      else await (error.isFinal ? takeRefusal(id, error) : takeSilence(id, error));
    }
  }

  /** The order may still be on its way. Only once it is abandoned can it never be charged. */
  function takeUnknownId(id, isAbandoned) {
    if (!isAbandoned) return update(id, { isCancelling: true });
    return takeRefusal(id, { code: 'payment_failed', message: t('refusals.payment_failed') });
  }

  async function cancel() {
    await update(current().id, { isCancelling: true });
    await check();
  }

  function openBankCheck() {
    return device.browser.openBankCheck(current().actionUrl);
  }

  return {
    store: state.store,
    loaded: state.loaded,
    pay,
    check,
    cancel,
    openBankCheck,
    clear: () => state.change({ payment: null }),
  };
}
