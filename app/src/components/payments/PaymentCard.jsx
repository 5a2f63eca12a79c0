import { cardText, referenceOf } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { joinWithDots } from '../../utils/texts';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';

const REFUND_LOOKS = {
  awaiting_approval: { icon: 'timer-sand', tone: 'warning' },
  pending: { icon: 'cash-clock', tone: 'info' },
  succeeded: { icon: 'cash-check', tone: 'success' },
  rejected: { icon: 'cash-remove', tone: 'danger' },
};

export function PaymentCard({ title, payments, refunds, children }) {
  const { t } = useTranslation();
  return (
    <Card title={title ?? t('payments.payment')}>
      {payments.map((payment) => (
        <ListItem
          key={payment.id}
          icon="credit-card-outline"
          title={joinWithDots(
            t('payments.paid', { amount: payment }),
            payment.addedMinutes && t(`addTime.lengths.${payment.addedMinutes}`),
          )}
          detail={joinWithDots(
            cardText(payment.card),
            t('payments.reference', { reference: referenceOf(payment.id) }),
          )}
        />
      ))}
      {refunds.map((refund) => (
        <ListItem
          key={refund.id}
          {...REFUND_LOOKS[refund.status]}
          title={t(`refunds.${refund.status}.title`, {
            amount: { amountCents: refund.amountCents, currency: payments[0].currency },
          })}
          detail={t(`refunds.${refund.status}.detail`, { reference: referenceOf(refund.id) })}
        />
      ))}
      {children}
    </Card>
  );
}
