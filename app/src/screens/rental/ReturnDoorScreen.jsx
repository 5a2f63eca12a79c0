import { DOOR_WAIT_MS, MAX_DOOR_FAILURES, placeText, SECOND } from '@paddlehatch/rules';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReportButton } from '../../components/bookings/ReportButton';
import { SceneCard } from '../../components/drawings/SceneCard';
import { KeepPaddlingButton } from '../../components/rental/KeepPaddlingButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockValue } from '../../hooks/useClockValue';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';
import { useBooking } from '../../queries/bookings';
import { colors, radius, tones } from '../../theme';
import { overBookings } from '../../utils/routes';

export function ReturnDoorScreen({ navigation, route }) {
  const { bookingId, request } = route.params;
  const { t } = useTranslation();
  const { data: booking, error } = useBooking(bookingId);
  useLeaveWhenEnded(booking);

  const deadlineAt = booking.returning?.deadlineAt;
  const isWaiting = useClockValue((now) => isBefore(now, deadlineAt));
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
          tone="danger"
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
      <ErrorNotice error={error} />
      <ReportButton booking={booking} category="locker_fault" />
    </Screen>
  );
}

function DoorWaitCard({ deadlineAt }) {
  const { t } = useTranslation();
  const secondsLeft = useClockValue((now) => differenceInSeconds(deadlineAt, now));
  const percentGone = Math.round(100 - (100 * secondsLeft * SECOND) / DOOR_WAIT_MS);

  return (
    <Card>
      <ListItem icon="door-open" title={t('return.waiting')} detail={t('return.waitingDetail')} />
      <View aria-hidden style={styles.track}>
        <View style={[styles.gone, { width: `${percentGone}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: tones.info.tint },
  gone: { height: 8, backgroundColor: colors.primary },
});
