import { hasEnded, placeText } from '@paddlehatch/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportButton } from '../../components/bookings/ReportButton';
import { SceneCard } from '../../components/drawings/SceneCard';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBooking } from '../../queries/bookings';
import { useServices } from '../../stores/services';
import { overBookings } from '../../utils/routes';

const SENSOR_LOOKS = {
  unlocked: { tone: 'info', icon: 'lock-open-variant-outline' },
  open: { tone: 'warning', icon: 'door-open' },
  shut: { tone: 'success', icon: 'lock-check-outline' },
};

/** Follows the door's sensor after collecting the kit or reopening. It never holds anyone up. */
export function DoorScreen({ navigation, route }) {
  const { bookingId, after } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const { data: booking } = useBooking(bookingId);

  const isOpen = booking.locker.doorClosed === false;
  const [hasBeenOpen, setHasBeenOpen] = useState(after === 'collecting');
  if (isOpen && !hasBeenOpen) setHasBeenOpen(true);
  const whileClosed = hasBeenOpen ? 'shut' : 'unlocked';
  const door = isOpen ? 'open' : whileClosed;

  useAnnouncement(t(`door.${door}.sensor`));
  useEffect(() => {
    if (door === 'shut') device.haptics.success();
  }, [device, door]);

  function goOn() {
    if (hasEnded(booking)) navigation.reset(overBookings('BookingDetail', { bookingId }));
    else if (after === 'collecting' && booking.firstRental)
      navigation.navigate('Briefing', { bookingId });
    else navigation.reset(overBookings('OnWater'));
  }

  const footer = (
    <Button
      variant={door === 'shut' ? 'main' : 'outline'}
      label={t(isOpen ? 'door.leaveOpen' : 'common.continue')}
      onPress={goOn}
    />
  );
  return (
    <Screen title={booking.locker.name} footer={footer}>
      <SceneCard
        eyebrow={placeText(booking)}
        title={t(`door.${door}.title`)}
        detail={t(`door.${door}.detail`)}
        door={isOpen ? 'open' : 'shut'}
      />
      <Notice
        {...SENSOR_LOOKS[door]}
        title={t(`door.${door}.sensor`)}
        body={!hasEnded(booking) && t('door.comeBack', booking)}
      />
      {door === 'unlocked' && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('door.didNotOpen')}
          onPress={() => navigation.navigate('Unlock', { bookingId, purpose: 'reopen' })}
        />
      )}
      <ReportButton booking={booking} category="locker_fault" />
    </Screen>
  );
}
