import { useTranslation } from 'react-i18next';

import { RentalCard } from '../../components/operator/RentalCard';
import { CardList } from '../../components/ui/CardList';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { useRentals } from '../../queries/rentals';

export function PastRentalsScreen({ route }) {
  const { t } = useTranslation();
  const query = useRentals({ lockerId: route.params.lockerId });
  return (
    <ScreenLayout title={t('lockers.pastRentals')}>
      <CardList
        query={query}
        empty={<StatusView icon="history" title={t('lockers.noPastRentals')} />}
        cardShape={{ pills: 1 }}
        renderCard={(rental) => <RentalCard rental={rental} />}
      />
    </ScreenLayout>
  );
}
