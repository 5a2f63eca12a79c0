import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from './useServices';

const LOOK_AGAIN_AFTER = 1500;

/** Pays for an order, and follows a payment that is `pending` until it is settled. */
export function useCheckout({ onBooked, onRefused }) {
  const { api, device, serverData } = useServices();
  // Kept until the server has said no, so that sending again can never charge twice.
  const [requestId, setRequestId] = useState(device.system.newId);
  const [pending, setPending] = useState(null);

  const {
    mutate: ask,
    isPending: isAsking,
    error,
  } = useMutation({
    mutationFn: (call) => call(),
    onSuccess(answer) {
      setPending(answer.status === 'pending' ? answer : null);
      if (answer.status === 'pending') return;
      device.haptics.success();
      serverData.keepBooking(answer);
      onBooked(answer);
    },
    onError(failure) {
      if (!failure.isRefusal) return;
      setRequestId(device.system.newId());
      setPending(null);
      serverData.refetch('map', 'slots', 'profile');
      onRefused(failure);
    },
  });

  const actionUrl = pending?.actionUrl;
  useEffect(() => {
    if (actionUrl) device.browser.openBankCheck(actionUrl);
  }, [device, actionUrl]);

  useEffect(() => {
    if (!pending || isAsking) return undefined;
    const look = () => api.checkout.payment(pending.paymentId);
    const timer = setInterval(() => ask(look), LOOK_AGAIN_AFTER);
    return () => clearInterval(timer);
  }, [api, ask, pending, isAsking]);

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
