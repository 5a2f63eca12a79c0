import { cardText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { FactRow } from './FactRow';
import { RefundRow } from './RefundRow';

export function PaymentCard({ title, amount, card, refunds, children }) {
  const { t } = useTranslation();
  return (
    <Card title={title ?? t('payments.payment')}>
      <FactRow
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
