import { lockerCodeRefusal, placeText } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { useUnlock } from '../../hooks/useUnlock';
import { useBooking } from '../../queries/bookings';
import { useRental, useServices } from '../../stores/services';
import { overBookings } from '../../utils/routes';
import { LocationBlockedView } from './LocationBlockedView';
import { PermissionsView } from './PermissionsView';
import { ScannerView } from './ScannerView';
import { UnlockFailedView } from './UnlockFailedView';

/** Every opening of the door passes through here. `purpose` is an unlock's purpose. */
export function UnlockScreen({ navigation, route }) {
  const { bookingId, purpose } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const { data: booking } = useBooking(bookingId);
  const { step, askPermissions, passScanner, retry } = useUnlock({ booking, purpose });

  // The booking tells what happened, also when the request's own reply is lost.
  const [before] = useState(booking);
  const { unlock } = booking;
  const isUnlocked =
    step.name === 'opened' ||
    (unlock?.id !== before.unlock?.id && Boolean(unlock?.answeredAt ?? unlock?.openedAt));
  const hasMovedOn = booking.state !== before.state || booking.lockerId !== before.lockerId;
  const isTracked = useRental((rental) => rental.booking?.id === bookingId);
  const isActive = booking.state === 'active';
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !(isUnlocked || hasMovedOn) || isActive !== isTracked) return;
    if (isUnlocked) device.haptics.success();
    navigation.reset(overBookings(isActive ? 'ActiveRental' : 'BookingDetail', { bookingId }));
  }, [isFocused, isUnlocked, hasMovedOn, isActive, isTracked, device, navigation, bookingId]);

  const title = placeText(booking);
  switch (step.name) {
    case 'explaining':
      return <PermissionsView title={title} onContinue={askPermissions} />;
    case 'blocked':
      return <LocationBlockedView title={title} access={step.access} onRetry={retry} />;
    case 'scanning':
      return (
        <ScannerView
          title={title}
          lead={
            step.canSkip
              ? t('scanner.lead', { locker: booking.locker.name })
              : t('refusals.code_needed')
          }
          submitLabel={t('scanner.useCode')}
          refusalOf={(text) => lockerCodeRefusal(booking.locker, text)}
          canSkip={step.canSkip}
          onPass={passScanner}
        />
      );
    case 'failed':
      return (
        <UnlockFailedView title={title} booking={booking} error={step.error} onRetry={retry} />
      );
    default:
      return (
        <Screen title={title}>
          <StatusView
            title={t(step.name === 'locating' ? 'unlock.locating' : 'unlock.unlocking')}
            body={t('unlock.standBy', { locker: booking.locker.name })}
          />
        </Screen>
      );
  }
}
