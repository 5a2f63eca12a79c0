import { OPENING_RADIUS_M } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistanceTo, useOwnPosition } from '../../hooks/useOwnPosition';
import { colors } from '../../theme';
import { joinWithDots } from '../../utils/texts';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Sheet } from '../ui/Sheet';
import { AreaMap } from './AreaMap';

/** The locker and the renter on a map, with the circle in which it opens. */
export function LockerOnMap({ locker }) {
  const { t } = useTranslation();
  const position = useOwnPosition();
  const people = position
    ? [{ ...position, id: 'renter', name: t('map.you'), color: colors.primary }]
    : [];
  return (
    <>
      <AreaMap
        label={t('map.lockerAndYou')}
        locker={locker}
        radiusM={OPENING_RADIUS_M}
        people={people}
      />
      {locker.spot ? <ListItem icon="map-marker-outline" title={locker.spot} /> : null}
    </>
  );
}

export function LockerFinderCard({ locker }) {
  const { t } = useTranslation();
  const distanceM = useDistanceTo(locker);
  const [showsMap, setShowsMap] = useState(false);
  const isFar = distanceM > OPENING_RADIUS_M;

  return (
    <Card>
      <ListItem
        icon="map-marker-outline"
        title={locker.spot || locker.name}
        detail={joinWithDots(isFar && t('common.away', { distanceM }), t('map.showOnMap'))}
        onPress={() => setShowsMap(true)}
      />
      {showsMap && (
        <Sheet title={locker.name} onClose={() => setShowsMap(false)}>
          <LockerOnMap locker={locker} />
        </Sheet>
      )}
    </Card>
  );
}
