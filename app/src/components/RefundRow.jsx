import { useTranslation } from 'react-i18next';

import { FactRow } from './FactRow';

const LOOKS = {
  awaiting_approval: { icon: 'timer-sand', tone: 'gold' },
  pending: { icon: 'cash-clock', tone: 'navy' },
  succeeded: { icon: 'cash-check', tone: 'green' },
  rejected: { icon: 'cash-remove', tone: 'red' },
};

export function RefundRow({ refund, currency }) {
  const { t } = useTranslation();
  const amount = { amountCents: refund.amountCents, currency };
  return (
    <FactRow
      {...LOOKS[refund.status]}
      title={t(`refunds.${refund.status}.title`, { amount })}
      detail={t(`refunds.${refund.status}.detail`, {
        reference: refund.id.slice(0, 8).toUpperCase(),
      })}
    />
  );
}
