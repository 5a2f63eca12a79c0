import { hasEnded, placeText } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';
import { useUnlock } from '../../hooks/useUnlock';
import { useBooking } from '../../queries/bookings';
import { useServices } from '../../stores/services';
import { LocationBlockedView } from './LocationBlockedView';
import { PermissionsView } from './PermissionsView';
import { ScannerView } from './ScannerView';
import { UnlockFailedView } from './UnlockFailedView';

const NEXT_SCREENS = { checkIn: 'Collect', reopen: 'Door', startReturn: 'ReturnDoor' };

/** Every opening of the door passes through here. `next` overrides where it leads. */
export function UnlockScreen({ navigation, route }) {
  const { bookingId, purpose, request, next } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const { data: booking } = useBooking(bookingId);
  const { step, askPermissions, passScanner, retry } = useUnlock({ booking, purpose, request });

  const [hadEnded] = useState(hasEnded(booking));
  useLeaveWhenEnded(hadEnded ? null : booking);

  // The door itself can start the rental after the request has failed.
  const isOpen = step.name === 'opened' || (purpose === 'checkIn' && booking.state === 'active');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isOpen || !isFocused) return;
    device.haptics.success();
    navigation.popTo(next ?? NEXT_SCREENS[purpose], { bookingId, request, after: purpose });
  }, [isOpen, isFocused, device, navigation, next, purpose, bookingId, request]);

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
          locker={booking.locker}
          canSkip={Boolean(step.position)}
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
