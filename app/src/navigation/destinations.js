import { readLockerCode } from '@paddlehatch/rules';

/** Turns door links and tapped notifications into the shell's destination. Returns `stop`. */
export function watchDestinations({ device, shell }) {
  const stopTaps = device.notifications.watchTaps(shell.headFor);
  const stopLinks = device.system.watchLinks((url) => {
    const code = readLockerCode(url);
    if (code) shell.headFor({ screen: 'LockerDetail', params: { code } });
  });
  return () => {
    stopTaps();
    stopLinks();
  };
}

export function alertDestination({ bookingId, lockerId, beachId }) {
  if (bookingId) return { screen: 'Rental', params: { id: bookingId } };
  if (lockerId) return { screen: 'Locker', params: { id: lockerId } };
  return { screen: 'Beach', params: { id: beachId } };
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
