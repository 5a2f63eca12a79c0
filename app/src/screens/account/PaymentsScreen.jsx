import { useTranslation } from 'react-i18next';

import { PaymentCard } from '../../components/payments/PaymentCard';
import { CardList } from '../../components/ui/CardList';
import { ListItem } from '../../components/ui/ListItem';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { usePaymentHistory } from '../../queries/payments';

export function PaymentsScreen({ navigation }) {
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
        cardShape={{ hasTitle: true, rows: 2, hasIcons: true }}
        renderCard={(payment) => (
          <PaymentCard
            title={t('payments.whenAndWhere', payment)}
            payments={[payment]}
            refunds={payment.refunds}>
            {payment.bookingId && (
              <ListItem
                icon="locker"
                title={payment.lockerName}
                detail={t('time.slot.other', payment)}
                onPress={() =>
                  navigation.navigate('BookingDetail', { bookingId: payment.bookingId })
                }
              />
            )}
          </PaymentCard>
        )}
      />
    </ScreenLayout>
  );
}
