import { DOOR_WAIT_MS, MAX_DOOR_FAILURES, SECOND } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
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
import { useCallReturnOff } from '../../queries/bookings';

export function ReturnDoorView({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOff = useCallReturnOff(booking.id);
  const { deadlineAt } = booking.returning;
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
          onPress={() =>
            navigation.navigate('Unlock', { bookingId: booking.id, purpose: 'return' })
          }
        />
      )}
    </>
  );

  return (
    <Screen title={t('return.title')} footer={footer}>
      {isWaiting ? (
        <DoorWaitCard deadlineAt={deadlineAt} />
      ) : (
        <Notice
          tone="danger"
          icon="door-open"
          title={t(`return.${failure}`)}
          body={t(`return.${failure}Detail`, { tries: MAX_DOOR_FAILURES })}
        />
      )}
      <DoorSceneCard
        booking={booking}
        title={t(hasOpened ? 'return.stow' : 'door.released.title')}
        detail={t(hasOpened ? 'return.belongings' : 'door.released.detail')}
      />
      <ContactButtons booking={booking} category="locker_fault" />
    </Screen>
  );
}

function DoorWaitCard({ deadlineAt }) {
  const { t } = useTranslation();
  const secondsLeft = useClockValue((now) => differenceInSeconds(deadlineAt, now));
  return (
    <Card>
      <ListItem icon="door-open" title={t('return.waiting')} detail={t('return.waitingDetail')} />
      <ProgressBar share={1 - (secondsLeft * SECOND) / DOOR_WAIT_MS} />
    </Card>
  );
}
