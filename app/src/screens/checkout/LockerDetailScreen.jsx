import { useTranslation } from 'react-i18next';

import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { useLockerMap } from '../../queries/lockers';
import { LockerOfferView } from './LockerOfferView';

export function LockerDetailScreen({ route }) {
  const { t } = useTranslation();
  const { query, isOffline } = useLockerMap();
  const locker = query.data?.lockers.find(({ code }) => code === route.params.code);

  if (locker) {
    return (
      <LockerOfferView
        key={locker.id}
        locker={locker}
        lockers={query.data.lockers}
        hours={route.params.hours}
        party={route.params.party}
        offlineSince={isOffline && query.data.asOf}
      />
    );
  }
  if (query.isFetching || query.isError) {
    return <QueryStatusScreen title={t('locker.title')} query={query} />;
  }
  return (
    <Screen title={t('locker.title')} onRefresh={query.refetch}>
      <StatusView
        icon="map-marker-question-outline"
        title={t('locker.unknown')}
        body={t('locker.unknownDetail')}
      />
    </Screen>
  );
}
