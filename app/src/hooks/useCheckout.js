import { useEffect, useEffectEvent, useState } from 'react';

import { usePaymentCall } from '../queries/payments';
import { useServices } from '../stores/services';
import { useRequestId } from './useRequestId';

/** Pays for an order, and follows a payment that is `pending` until it is settled. */
export function useCheckout({ onBooked, onRefused }) {
  const { api, device, timeouts } = useServices();
  // Kept until the server has said no, so that sending again can never charge twice.
  const [requestId, renewRequestId] = useRequestId();
  const [pending, setPending] = useState(null);

  const {
    mutate: ask,
    isPending: isAsking,
    error,
  } = usePaymentCall({
    onPending: setPending,
    onBooked(booking) {
      setPending(null);
      device.haptics.success();
      onBooked(booking);
    },
    onRefused(refusal) {
      renewRequestId();
      setPending(null);
      onRefused(refusal);
    },
  });

  const actionUrl = pending?.actionUrl;
  useEffect(() => {
    if (actionUrl) device.browser.openBankCheck(actionUrl);
  }, [device, actionUrl]);

  useEffect(() => {
    if (!pending || isAsking) return undefined;
    const look = () => api.checkout.payment(pending.paymentId);
    const timer = setInterval(() => ask(look), timeouts.paymentPollMs);
    return () => clearInterval(timer);
  }, [api, ask, pending, isAsking, timeouts]);

  // Left behind, the hidden hold would keep this renter from booking again until it expires.
  const abandonIfPending = useEffectEvent(() => {
    if (pending) api.checkout.abandon(requestId).catch(() => {});
  });
  useEffect(() => () => abandonIfPending(), []);

  return {
    pending,
    isPaying: isAsking,
    error,
    pay: (order) => ask(() => api.checkout.book({ ...order, requestId })),
    abandon: () => ask(() => api.checkout.abandon(requestId)),
    reopenBankCheck: () => device.browser.openBankCheck(actionUrl),
  };
}
