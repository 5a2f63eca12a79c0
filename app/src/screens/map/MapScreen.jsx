import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockerMap } from '../../components/map/LockerMap';
import { MapOverlay } from '../../components/map/MapOverlay';
import { NearestFinder } from '../../components/map/NearestFinder';
import { OfflineNotice } from '../../components/map/OfflineNotice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { useMapFocus } from '../../hooks/useMapFocus';
import { usePermissions } from '../../queries/device';
import { useLockerMap } from '../../queries/lockers';
import { useServices } from '../../stores/services';
import { regionAround } from '../../utils/mapPins';
import { BeachListView } from './BeachListView';

export function MapScreen({ navigation }) {
  const { MapCanvas } = useServices().device;
  const { query, isOffline } = useLockerMap();
  const access = usePermissions()?.location;
  const [chosenView, setChosenView] = useState(null);
  const lockers = query.data?.lockers ?? [];
  const [focus, setFocus] = useMapFocus(lockers, access === 'granted');
  if (!query.data) return <QueryStatusScreen query={query} />;

  const openLocker = ({ code }) => navigation.navigate('LockerDetail', { code });
  const notice = isOffline && <OfflineNotice asOf={query.data.asOf} />;
  const finder = lockers.length > 0 && (
    <NearestFinder
      lockers={lockers}
      isOffline={isOffline}
      onFound={(locker) => setFocus(regionAround([locker]))}
      onChoose={openLocker}
    />
  );

  const hasMap = Boolean(MapCanvas && focus);
  const view = chosenView ?? (['denied', 'switchedOff'].includes(access) ? 'list' : 'map');
  if (!hasMap || view === 'list') {
    return (
      <BeachListView
        query={query}
        onShowMap={hasMap && (() => setChosenView('map'))}
        onChoose={openLocker}>
        {notice}
        {finder}
      </BeachListView>
    );
  }
  return (
    <View style={styles.screen}>
      <LockerMap
        lockers={lockers}
        focus={focus}
        showsUser={access === 'granted'}
        onFocus={setFocus}
        onChoose={openLocker}
      />
      <MapOverlay notice={notice} onShowList={() => setChosenView('list')}>
        {finder}
      </MapOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
