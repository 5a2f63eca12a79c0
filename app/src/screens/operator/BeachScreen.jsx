import { hoursText, rentalPrice } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClosureNotice } from '../../components/beach/ClosureNotice';
import { FlagCard } from '../../components/operator/FlagCard';
import { HistoryCard } from '../../components/operator/HistoryCard';
import { LockerLine } from '../../components/operator/LockerLine';
import { RentalCard } from '../../components/operator/RentalCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Column } from '../../components/ui/Column';
import { DividedList } from '../../components/ui/DividedList';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { RowShapes } from '../../components/ui/Placeholder';
import { QueryStatus } from '../../components/ui/QueryStatus';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { Typography } from '../../components/ui/Typography';
import { useBeach, useLiftClosure } from '../../queries/beaches';
import { useFleet } from '../../queries/fleet';
import { useRentals } from '../../queries/rentals';
import { joinWithDots } from '../../utils/texts';

export function BeachScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useBeach(id);
  const afloat = useRentals({ beachId: id });

  const beach = query.data;
  if (!beach) return <QueryStatusScreen title={t('beaches.beach')} query={query} />;

  const header = (
    <Column>
      <FlagCard beach={beach} />
      {afloat.data?.length > 0 && (
        <Typography variant="heading">
          {t(beach.flag === 'red' ? 'beaches.recall' : 'water.title.calm')}
        </Typography>
      )}
    </Column>
  );
  const footer = (
    <>
      <LockersCard beachId={id} />
      <SettingsCard beach={beach} />
      <HistoryCard events={beach.events} />
    </>
  );
  return (
    <ScreenLayout title={t('beaches.beach')}>
      <CardList
        query={afloat}
        header={header}
        footer={footer}
        empty={<Notice tone="info" icon="waves" body={t('rentals.empty')} />}
        cardShape={{ pills: 1 }}
        renderCard={(rental) => <RentalCard rental={rental} />}
      />
    </ScreenLayout>
  );
}

function LockersCard({ beachId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFleet({ beachId });
  return (
    <Card title={t('lockers.title')}>
      {query.data?.map((locker) => <LockerLine key={locker.id} locker={locker} />) ?? (
        <QueryStatus query={query} shapes={<RowShapes count={3} />} />
      )}
      {query.hasNextPage && (
        <Button variant="quiet" label={t('common.showMore')} onPress={query.fetchNextPage} />
      )}
      <Button
        variant="outline"
        icon="plus"
        label={t('lockers.add')}
        onPress={() => navigation.navigate('LockerForm', { beachId })}
      />
    </Card>
  );
}

function SettingsCard({ beach }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lift = useLiftClosure(beach.id);
  const summary = joinWithDots(
    t('map.rate', { rate: rentalPrice(beach, 1) }),
    hoursText(t, beach),
    t('water.limit', { limitM: beach.maxDistanceM }),
  );

  return (
    <Card>
      <DividedList>
        <ListItem
          icon="pencil-outline"
          title={t('beaches.edit')}
          detail={summary}
          onPress={() => navigation.navigate('BeachForm', { beach })}
        />
        <ListItem
          icon="calendar-remove-outline"
          title={t('closure.title')}
          onPress={() => navigation.navigate('Closure', { beach })}
        />
      </DividedList>
      <ClosureNotice beach={beach}>
        <ErrorNotice error={lift.error} />
        <Button
          variant="outline"
          label={t('closure.lift')}
          busy={lift.isPending}
          onPress={lift.mutate}
        />
      </ClosureNotice>
    </Card>
  );
}
