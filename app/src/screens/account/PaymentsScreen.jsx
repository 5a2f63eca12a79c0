import { useTranslation } from 'react-i18next';

import { PaymentCard } from '../../components/payments/PaymentCard';
import { CardList } from '../../components/ui/CardList';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { usePaymentHistory } from '../../queries/payments';

export function PaymentsScreen() {
  const { t } = useTranslation();
  const query = usePaymentHistory();

  return (
    <ScreenLayout title={t('payments.title')}>
      <CardList
        query={query}
        empty={
          <StatusView
            icon="credit-card-outline"
            title={t('payments.empty')}
            body={t('payments.emptyDetail')}
          />
        }
        renderCard={(payment) => (
          <PaymentCard
            title={t('payments.whenAndWhere', payment)}
            amount={payment}
            card={payment.card}
            refunds={payment.refunds}
          />
        )}
      />
    </ScreenLayout>
  );
}
