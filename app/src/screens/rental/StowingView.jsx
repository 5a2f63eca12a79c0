import { DOOR_WAIT_MS, MAX_DOOR_FAILURES, SECOND } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '../../components/bookings/ContactButtons';
import { DoorSceneCard } from '../../components/rental/DoorSceneCard';
import { KeepPaddlingButton } from '../../components/rental/KeepPaddlingButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockValue } from '../../hooks/useClockValue';
import { useCallOff } from '../../queries/bookings';

/** The door was opened for the kit to go in, for a break or for good. */
export function StowingView({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOff = useCallOff(booking);
  const purpose = booking.returning ? 'return' : 'break';
  const deadlineAt = booking.returning
    ? booking.returning.deadlineAt
    : addMilliseconds(booking.unlock.sentAt, DOOR_WAIT_MS);
  const isWaiting = useClockValue((now) => deadlineAt !== null && isBefore(now, deadlineAt));
  const hasOpened = Boolean(booking.unlock.openedAt);
  const failure = hasOpened ? 'notClosed' : 'notMoved';
  useAnnouncement(t(isWaiting ? 'return.waiting' : `return.${failure}`));

  const footer = (
    <>
      <ErrorNotice error={callOff.error} />
      {hasOpened ? (
        <KeepPaddlingButton booking={booking} />
      ) : (
        <Button
          variant="outline"
          icon="door-closed-lock"
          label={t('return.neverOpened')}
          busy={callOff.isPending}
          onPress={() => callOff.mutate({ neverOpened: true })}
        />
      )}
      {!isWaiting && (
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => navigation.navigate('Unlock', { bookingId: booking.id, purpose })}
        />
      )}
    </>
  );

  return (
    <Screen title={t(`${purpose}.title`)} footer={footer}>
      {isWaiting ? (
        <DoorWaitCard purpose={purpose} deadlineAt={deadlineAt} />
      ) : (
        <Notice
          tone="danger"
          icon="door-open"
          title={t(`return.${failure}`)}
          body={t(`${purpose}.${failure}Detail`, { tries: MAX_DOOR_FAILURES })}
        />
      )}
      {(hasOpened || isWaiting) && (
        <DoorSceneCard
          booking={booking}
          title={t(hasOpened ? 'return.stow' : 'door.released.title')}
          detail={t(hasOpened ? 'return.belongings' : 'door.released.detail')}
        />
      )}
      <ContactButtons booking={booking} category="locker_fault" />
    </Screen>
  );
}

function DoorWaitCard({ purpose, deadlineAt }) {
  const { t } = useTranslation();
  const secondsLeft = useClockValue((now) => differenceInSeconds(deadlineAt, now));
  return (
    <Card>
      <ListItem
        icon="door-open"
        title={t('return.waiting')}
        detail={t(`${purpose}.waitingDetail`)}
      />
      <ProgressBar share={1 - (secondsLeft * SECOND) / DOOR_WAIT_MS} />
    </Card>
  );
}
