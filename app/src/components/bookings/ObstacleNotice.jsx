import { cancelGround, flagRefusal, lockerRefusal } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { Notice } from '../ui/Notice';
import { CancelButton } from './CancelButton';
import { SwitchButton } from './SwitchButton';

function obstacleOf(booking, now) {
  if (!['flag', 'locker'].includes(cancelGround(booking, now))) return null;
  const refusal = flagRefusal(booking.beach) ?? lockerRefusal(booking, now);
  return refusal ? `refusals.${refusal.code}` : 'booking.lockerFailed';
}

/** Says what is in a reservation's way, with the ways on. With nothing in the way, only Cancel. */
export function ObstacleNotice({ booking }) {
  const { t } = useTranslation();
  const obstacle = useClockValue((now) => obstacleOf(booking, now));
  if (!obstacle) return <CancelButton booking={booking} />;

  return (
    <Notice title={t(obstacle)} body={t('booking.neverPay')}>
      <SwitchButton booking={booking} />
      <CancelButton booking={booking} />
    </Notice>
  );
}
