import { reopenRefusal } from '@paddlehatch/rules';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';

import { CancelButton } from '../../components/bookings/CancelSheet';
import { WaysOutCard } from '../../components/bookings/WaysOut';
import { DoorSceneCard } from '../../components/rental/DoorSceneCard';
import { UnlockAgainButton } from '../../components/rental/UnlockAgainButton';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Screen } from '../../components/ui/Screen';
import { useClockValue } from '../../hooks/useClockValue';
import { useSayDoorIsOpen } from '../../queries/bookings';

const SECONDS_TO_SPRING_OPEN = 5;

function situationOf({ locker, unlock }, now) {
  // Someone else has opened it, such as the operator.
  if (locker.doorClosed === false) return 'openedByOther';
  return differenceInSeconds(now, unlock.sentAt) < SECONDS_TO_SPRING_OPEN
    ? 'released'
    : 'stillShut';
}

/** The lock has answered, and the door has not been seen to open for it. */
export function DoorShutView({ booking }) {
  const { t } = useTranslation();
  const situation = useClockValue((now) => situationOf(booking, now));
  const canUnlock = useClockValue(
    (now) => !reopenRefusal(booking, now) && booking.beach.flag === 'green',
  );
  const sayOpen = useSayDoorIsOpen(booking.id);
  const itIsOpen = {
    icon: 'door-open',
    label: t('door.itIsOpen'),
    busy: sayOpen.isPending,
    onPress: sayOpen.mutate,
  };

  let footer = <CancelButton booking={booking} />;
  if (situation === 'openedByOther') footer = <Button {...itIsOpen} />;
  else if (canUnlock) footer = <UnlockAgainButton booking={booking} />;

  return (
    <Screen title={booking.locker.name} footer={footer}>
      <DoorSceneCard
        booking={booking}
        title={t(`door.${situation}.title`)}
        detail={t(`door.${situation}.detail`)}
      />
      <WaysOutCard booking={booking} withoutCancel={!canUnlock} />
      <ErrorNotice error={sayOpen.error} />
      {situation !== 'openedByOther' && <Button variant="quiet" {...itIsOpen} />}
    </Screen>
  );
}
