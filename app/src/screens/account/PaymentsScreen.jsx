import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { Frame } from '../../components/Frame';
import { PaymentCard } from '../../components/PaymentCard';
import { Spotlight } from '../../components/Spotlight';
import { usePages } from '../../hooks/usePages';
import { useServices } from '../../hooks/useServices';

export function PaymentsScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const query = usePages(['payments'], 'payments', (page) => api.account.payments({ page }));

  return (
    <Frame title={t('payments.title')}>
      <CardList
        query={query}
        empty={
          <Spotlight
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
    </Frame>
  );
}
