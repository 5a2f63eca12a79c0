import { OPENING_RADIUS_M } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useDistanceTo } from '../../hooks/useDistanceTo';
import { ConditionRow } from './ConditionRow';

export function DistanceCondition({ locker }) {
  const { t } = useTranslation();
  const distanceM = useDistanceTo(locker);
  const isNear = distanceM !== null && distanceM <= OPENING_RADIUS_M;

  return (
    <ConditionRow
      standing={isNear ? 'met' : 'open'}
      icon="map-marker-outline"
      title={t(isNear ? 'booking.atLocker' : 'booking.comeNear', { radiusM: OPENING_RADIUS_M })}
      detail={distanceM === null ? t('booking.checkedOnOpening') : t('common.away', { distanceM })}
    />
  );
}
