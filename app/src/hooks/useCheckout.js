import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Dimensions, Keyboard } from 'react-native';

import { isSettled } from '../stores/checkout';
import { usePayment, useServices } from '../stores/services';

function describeDevice() {
  const { width, height } = Dimensions.get('screen');
  return {
    screenWidth: Math.round(width),
    screenHeight: Math.round(height),
    timeZoneOffset: new Date().getTimezoneOffset(),
  };
}

/**
 * Pays from a form. A refusal that comes at once stays on the form as `error`. Whatever takes
 * longer is followed on the Payment screen.
 */
export function useCheckout({ onPaid, onRefused, onUnsettled }) {
  const { checkout, device } = useServices();
  const navigation = useNavigation();
  const payment = usePayment();
  const [error, setError] = useState(null);
  // Whatever the renter leaves to do, such as accepting new Terms, may be what was refused for.
  useFocusEffect(useCallback(() => () => setError(null), []));

  /** `send` takes the fields that every order has. */
  async function pay({ purchase, send }) {
    setError(null);
    const { amountCents: priceCents, currency } = purchase;
    const sent = await checkout.pay({
      purchase,
      send: (requestId) => send({ requestId, priceCents, currency, device: describeDevice() }),
    });
    if (!sent || !navigation.isFocused()) return;

    Keyboard.dismiss();
    if (!isSettled(sent)) {
      onUnsettled();
      navigation.navigate('Payment');
      return;
    }

    checkout.clear();
    if (sent.stage === 'paid') {
      device.haptics.success();
      onPaid(sent.bookingId);
    } else {
      setError({ ...sent.refusal, isRefusal: true });
      onRefused(sent.refusal);
    }
  }

  return { payment, isSending: payment?.stage === 'sending', error, pay };
}
