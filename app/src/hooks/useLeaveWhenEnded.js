import { hasEnded } from '@paddlehatch/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../stores/services';
import { overBookings } from '../utils/routes';

/** Moves on to Booking Detail when the booking ends, whoever ended it. */
export function useLeaveWhenEnded(booking) {
  const { device } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const endedId = booking && hasEnded(booking) ? booking.id : null;

  useEffect(() => {
    if (!endedId || !isFocused) return;
    device.haptics.success();
    navigation.reset(overBookings('BookingDetail', { bookingId: endedId }));
  }, [device, navigation, endedId, isFocused]);
}
