import { MAX_DOOR_FAILURES, placeText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { ReportButton } from '../../components/bookings/ReportButton';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { DoorWaitCard } from '../../components/rental/DoorWaitCard';
import { KeepPaddlingButton } from '../../components/rental/KeepPaddlingButton';
import { SceneCard } from '../../components/SceneCard';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBooking } from '../../hooks/useBookings';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';
import { useTimed } from '../../hooks/useTimed';
import { overBookings } from '../../navigation/destinations';

export function ReturnDoorScreen({ navigation, route }) {
  const { bookingId, request } = route.params;
  const { t } = useTranslation();
  const { data: booking, error } = useBooking(bookingId);
  useLeaveWhenEnded(booking);

  const deadlineAt = booking.returning?.deadlineAt;
  const isWaiting = useTimed((now) => now < Date.parse(deadlineAt));
  useAnnouncement(!booking.closedAt && t(isWaiting ? 'return.waiting' : 'return.notClosed'));

  const footer = (
    <>
      <KeepPaddlingButton
        booking={booking}
        onDone={() => navigation.reset(overBookings('OnWater'))}
      />
      {!isWaiting && (
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() =>
            navigation.navigate('Unlock', { bookingId, purpose: 'startReturn', request })
          }
        />
      )}
    </>
  );
  if (booking.closedAt) return null;
  return (
    <Screen title={t('return.title')} footer={footer}>
      {isWaiting ? (
        <DoorWaitCard deadlineAt={deadlineAt} />
      ) : (
        <Notice
          tone="red"
          icon="door-open"
          title={t('return.notClosed')}
          body={t('return.notClosedDetail', { tries: MAX_DOOR_FAILURES })}
        />
      )}
      <SceneCard
        eyebrow={placeText(booking)}
        title={t('return.stow')}
        detail={t('return.belongings')}
      />
      <FailureNotice error={error} />
      <ReportButton booking={booking} category="locker_fault" />
    </Screen>
  );
}
