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

export function WaterNotices({ booking }) {
  const { t } = useTranslation();
  const isNear = useRental((rental) => zoneOf(rental) === 'near');
  const isOverdue = useTimed((now) => now > Date.parse(booking.endAt));
  const { flag } = booking.beach;
  useAnnouncement(isNear && t('water.near'));
  useAnnouncement(flag === 'yellow' && t('water.comeIn.yellow'));

  return (
    <>
      {flag !== 'green' && (
        <Notice
          tone={flagLooks[flag].tone}
          icon={flagLooks[flag].icon}
          title={t(`flags.${flag}`)}
          body={t(`water.comeIn.${flag}`)}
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
      <WeatherWarnings beach={booking.beach} />
    </>
  );
}
