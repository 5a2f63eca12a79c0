import { moneyText, namedPlaceText } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STAGE_LOOKS } from '../../components/payments/PaymentNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { Typography } from '../../components/ui/Typography';
import { useClockValue } from '../../hooks/useClockValue';
import { isSettled } from '../../stores/checkout';
import { usePayment, useServices } from '../../stores/services';
import { overBookings } from '../../utils/routes';
import { slotText } from '../../utils/texts';

/** Follows a payment until the renter knows how it ended. */
export function PaymentScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { checkout, device } = useServices();
  const isFocused = useIsFocused();

  // Once its end has been seen the payment is cleared, and the screen goes on showing that end.
  const current = usePayment();
  const [payment, setPayment] = useState(current);
  if (current && current !== payment) setPayment(current);

  useEffect(() => {
    if (!isFocused || !isSettled(payment)) return;
    checkout.clear();
    if (payment.stage !== 'paid') return;
    device.haptics.success();
    navigation.reset(
      overBookings(payment.purchase.addedMinutes ? 'ActiveRental' : 'BookingDetail', {
        bookingId: payment.bookingId,
      }),
    );
  }, [checkout, device, isFocused, navigation, payment]);

  const { stage, purchase, refusal } = payment;
  const slot = useClockValue((now) =>
    purchase.addedMinutes
      ? t(`addTime.lengths.${purchase.addedMinutes}`)
      : slotText(t, purchase, now),
  );
  const footer = isSettled(payment) ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <>
      <Button
        variant="outline"
        label={t('payment.cancel')}
        busy={payment.isCancelling}
        onPress={checkout.cancel}
      />
      {stage === 'bank' && (
        <Button icon="open-in-new" label={t('common.continue')} onPress={checkout.openBankCheck} />
      )}
    </>
  );

  return (
    <Screen title={t('payments.payment')} footer={footer}>
      <StatusView
        {...STAGE_LOOKS[stage]}
        title={t(`payment.${stage}.title`)}
        body={refusal?.message ?? t(`payment.${stage}.detail`)}
      />
      <Card title={namedPlaceText(purchase)}>
        <ListItem
          icon="clock-outline"
          title={slot}
          end={<Typography variant="action">{moneyText(purchase, i18n.language)}</Typography>}
        />
      </Card>
    </Screen>
  );
}
