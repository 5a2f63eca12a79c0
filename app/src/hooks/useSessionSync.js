import { useEffect } from 'react';

import { useBooking, useBookingList } from '../queries/bookings';
import { operatorKeys } from '../queries/operator';
import { useIsOperator, useProfile } from '../queries/profile';
import { useRental, useServices } from '../stores/services';
import { usePaymentChecks } from './usePaymentChecks';

/** What goes on behind every screen while someone is signed in. */
export function useSessionSync() {
  const { session, tracker, queryCache, reminders } = useServices();
  usePaymentChecks();

  const { data: profile, dataUpdatedAt } = useProfile();
  useEffect(() => {
    if (dataUpdatedAt) session.renewIfDue(profile.role);
  }, [session, profile, dataUpdatedAt]);

  const isOperator = useIsOperator();
  useEffect(() => {
    if (!isOperator) queryCache.client.removeQueries({ queryKey: operatorKeys.all });
  }, [isOperator, queryCache]);

  // The door can start a rental, and an operator can end one, whichever screen is showing.
  const { data: bookings } = useBookingList();
  useEffect(() => {
    if (!bookings) return;
    for (const booking of bookings) tracker.follow(booking);
    queryCache.keepReservations(bookings);
    reminders.follow(bookings);
  }, [bookings, tracker, queryCache, reminders]);
  useBooking(useRental((rental) => rental.booking?.id));
}
