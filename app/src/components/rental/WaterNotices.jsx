import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRental } from '../../hooks/useServices';
import { useTimed } from '../../hooks/useTimed';
import { flagLooks } from '../../theme';
import { zoneOf } from '../../tracking/emergency';
import { Notice } from '../Notice';
import { WeatherWarnings } from '../WeatherWarnings';
import { GuardNotices } from './GuardNotices';
import { KeepPaddlingButton } from './KeepPaddlingButton';
import { KitCheckButton } from './KitCheckButton';

export function WaterNotices({ booking }) {
  const { t } = useTranslation();
  const isNear = useRental((rental) => zoneOf(rental) === 'near');
  const isOverdue = useTimed((now) => now > Date.parse(booking.endAt));
  const isYellow = booking.beach.flag === 'yellow';
  useAnnouncement(isNear && t('water.near'));
  useAnnouncement(isYellow && t('water.comeIn.yellow'));

  return (
    <>
      {isYellow && (
        <Notice
          icon={flagLooks.yellow.icon}
          title={t('flags.yellow')}
          body={t('water.comeIn.yellow')}
        />
      )}
      {isNear && <Notice icon="radar" title={t('water.near')} body={t('water.nearDetail')} />}
      {isOverdue && (
        <Notice
          icon="clock-alert-outline"
          title={t('water.timeUp')}
          body={t('water.timeUpDetail')}
        />
      )}
      {booking.returning && (
        <Notice icon="door-open" title={t('water.returning')} body={t('water.returningDetail')}>
          <KeepPaddlingButton booking={booking} />
        </Notice>
      )}
      <GuardNotices />
      <KitCheckButton booking={booking} />
      <WeatherWarnings beach={booking.beach} />
    </>
  );
}
