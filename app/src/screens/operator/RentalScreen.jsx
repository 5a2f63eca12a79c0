import { isWatched, partyText, phoneText, placeText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { HistoryCard } from '../../components/operator/HistoryCard';
import { RentalActions } from '../../components/operator/RentalActions';
import { RentalPills } from '../../components/operator/RentalCard';
import { RentalMoneyCard } from '../../components/operator/RentalMoneyCard';
import { renterName, urgentAlertOf } from '../../components/operator/rentalTexts';
import { RentalToolsCard } from '../../components/operator/RentalToolsCard';
import { WhereaboutsCard } from '../../components/operator/WhereaboutsCard';
import { CATEGORY_ICONS } from '../../components/report/CategoryField';
import { Card } from '../../components/ui/Card';
import { ListItem } from '../../components/ui/ListItem';
import { OutdatedNotice } from '../../components/ui/OutdatedNotice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Screen } from '../../components/ui/Screen';
import { useRentalRecord } from '../../queries/rentals';

export function RentalScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useRentalRecord(id);
  const rental = query.data;
  if (!rental) return <QueryStatusScreen title={t('rentals.rental')} query={query} />;

  const { renter, lastPosition } = rental;
  const isActive = rental.state === 'active';
  const footer = (isActive || urgentAlertOf(rental)) && <RentalActions rental={rental} />;

  return (
    <Screen title={renterName(t, renter)} onRefresh={query.refetch} footer={footer}>
      <OutdatedNotice query={query} />
      <RentalPills rental={rental} />
      {lastPosition && <WhereaboutsCard rental={rental} />}
      <Card>
        {isWatched(rental) && !lastPosition && (
          <ListItem icon="crosshairs-question" title={t('rentals.notHeard')} />
        )}
        <ListItem
          icon="account-multiple-outline"
          title={partyText(t, rental)}
          detail={t('time.slot.other', rental)}
        />
        {renter.phone && (
          <ListItem
            icon="card-account-phone-outline"
            title={phoneText(renter.phone)}
            detail={renter.email}
          />
        )}
        <ListItem
          icon="locker"
          title={placeText(rental)}
          detail={t(`lockers.states.${rental.locker.state}`)}
          onPress={() => navigation.navigate('Locker', { id: rental.lockerId })}
        />
      </Card>
      {rental.reports.length > 0 && (
        <Card title={t('reports.title')}>
          {rental.reports.map(({ id, category, text }) => (
            <ListItem
              key={id}
              icon={CATEGORY_ICONS[category]}
              tone="warning"
              title={t(`report.categories.${category}`)}
              detail={text}
              onPress={() => navigation.navigate('FiledReport', { id })}
            />
          ))}
        </Card>
      )}
      <RentalToolsCard rental={rental} />
      <RentalMoneyCard rental={rental} />
      <HistoryCard events={rental.history} />
    </Screen>
  );
}
