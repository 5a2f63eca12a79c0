import { useEffect } from 'react';

import { isSettled } from '../stores/checkout';
import { usePayment, useServices } from '../stores/services';

/** Keeps asking about a payment that is not settled, whichever screen is showing. */
export function usePaymentChecks() {
  const { checkout, timeouts } = useServices();
  const payment = usePayment();
  const needsChecks = payment !== null && payment.stage !== 'sending' && !isSettled(payment);

  useEffect(() => {
    if (!needsChecks) return undefined;
    let isStopped = false;
    let timer = setTimeout(checkAndRepeat, timeouts.paymentPollMs);

    async function checkAndRepeat() {
      await checkout.check();
      if (!isStopped) timer = setTimeout(checkAndRepeat, timeouts.paymentPollMs);
    }

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [checkout, needsChecks, timeouts]);
}
