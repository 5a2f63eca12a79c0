import { useTranslation } from 'react-i18next';

import { LockerOffer } from '../../components/checkout/LockerOffer';
import { NotLoadedScreen } from '../../components/NotLoadedScreen';
import { Screen } from '../../components/Screen';
import { Spotlight } from '../../components/Spotlight';
import { useFleet } from '../../hooks/useFleet';

export function LockerDetailScreen({ route }) {
  const { t } = useTranslation();
  const { query, isOffline } = useFleet();
  const locker = query.data?.lockers.find(({ code }) => code === route.params.code);

  if (locker)
    return (
      <LockerOffer key={locker.id} locker={locker} offlineSince={isOffline && query.data.asOf} />
    );
  if (query.isFetching || query.isError)
    return <NotLoadedScreen title={t('locker.title')} query={query} />;
  return (
    <Screen title={t('locker.title')} onRefresh={query.refetch}>
      <Spotlight
        icon="map-marker-question-outline"
        title={t('locker.unknown')}
        body={t('locker.unknownDetail')}
      />
    </Screen>
  );
}
