import { cardText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';

export function PaymentCard({ title, amount, card, refunds, children }) {
  const { t } = useTranslation();
  return (
    <Card title={title ?? t('payments.payment')}>
      <ListItem
        icon="credit-card-outline"
        title={t('payments.paid', { amount })}
        detail={cardText(card)}
      />
      {refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} currency={amount.currency} />
      ))}
      {children}
    </Card>
  );
}

const LOOKS = {
  awaiting_approval: { icon: 'timer-sand', tone: 'warning' },
  pending: { icon: 'cash-clock', tone: 'info' },
  succeeded: { icon: 'cash-check', tone: 'success' },
  rejected: { icon: 'cash-remove', tone: 'danger' },
};

function RefundRow({ refund, currency }) {
  const { t } = useTranslation();
  const amount = { amountCents: refund.amountCents, currency };
  return (
    <ListItem
      {...LOOKS[refund.status]}
      title={t(`refunds.${refund.status}.title`, { amount })}
      detail={t(`refunds.${refund.status}.detail`, {
        reference: refund.id.slice(0, 8).toUpperCase(),
      })}
    />
  );
}
