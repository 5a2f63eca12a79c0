import { namedPlaceText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePayment } from '../../stores/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export const STAGE_LOOKS = {
  sending: { icon: 'timer-sand', tone: 'info' },
  confirming: { icon: 'timer-sand', tone: 'info' },
  bank: { icon: 'bank-outline', tone: 'info' },
  offline: { icon: 'wifi-off', tone: 'warning' },
  paid: { icon: 'check-circle', tone: 'success' },
  refused: { icon: 'credit-card-off-outline', tone: 'danger' },
};

/** Leads to the payment that is under way, if there is one. */
export function PaymentNotice({ body }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payment = usePayment();
  if (!payment) return null;

  return (
    <Notice
      {...STAGE_LOOKS[payment.stage]}
      title={t(`payment.${payment.stage}.title`)}
      body={body ?? namedPlaceText(payment.purchase)}>
      <Button
        variant="outline"
        label={t('payment.show')}
        onPress={() => navigation.navigate('Payment')}
      />
    </Notice>
  );
}
