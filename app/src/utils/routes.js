export const APP_SCHEME = 'paddlehatch://';

/** Links into the app. navigation/linking.js says which screen each one opens. */
export const links = {
  rental: () => `${APP_SCHEME}rental`,
  recall: () => `${APP_SCHEME}rental?answer=headingBack`,
  addTime: () => `${APP_SCHEME}rental?sheet=addTime`,
  booking: (bookingId) => `${APP_SCHEME}bookings/${bookingId}`,
  alert: (alert) => APP_SCHEME + alertPath(alert),
};

export function alertPath({ reportId, bookingId, lockerId, beachId }) {
  if (reportId) return `operator/reports/${reportId}`;
  if (bookingId) return `operator/rentals/${bookingId}`;
  if (lockerId) return `operator/lockers/${lockerId}`;
  return `operator/beaches/${beachId}`;
}

/** One screen on top of the Bookings tab, so that going back never re-enters a finished flow. */
export function overBookings(name, params) {
  return {
    index: 1,
    routes: [
      { name: 'Tabs', params: { screen: 'Bookings' } },
      { name, params },
    ],
  };
}
