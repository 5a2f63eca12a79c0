import { hasEnded } from '@paddlehatch/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { overBookings } from '../navigation/destinations';
import { useServices } from './useServices';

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
