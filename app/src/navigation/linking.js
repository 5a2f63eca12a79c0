import { readLockerCode } from '@paddlehatch/rules';

import { APP_SCHEME } from '../utils/routes';

const config = {
  initialRouteName: 'Tabs',
  screens: {
    LockerDetail: { path: 'l/:code', parse: { code: readLockerCode } },
    BookingDetail: 'bookings/:bookingId',
    ActiveRental: 'rental',
    Rental: 'operator/rentals/:id',
    Locker: 'operator/lockers/:id',
    Beach: 'operator/beaches/:id',
  },
};

/**
 * Door links and tapped notifications both reach their screen as a link. One that arrives before
 * sign-in or registration waits until `setCanFollow(true)`.
 */
export function createLinking({ device, serverUrl }) {
  const { system, notifications } = device;
  let follow = null;
  let canFollow = false;
  let waitingLink = null;

  function receive(link) {
    if (!link) return;
    waitingLink = canFollow ? null : link;
    if (canFollow) follow(link);
  }

  function subscribe(listener) {
    follow = listener;
    receive(notifications.launchLink());
    system.launchLink().then(receive);
    const stopLinks = system.watchLinks(receive);
    const stopTaps = notifications.watchTaps(receive);
    return () => {
      stopLinks();
      stopTaps();
    };
  }

  return {
    options: { prefixes: [APP_SCHEME, serverUrl], config, subscribe, getInitialURL: () => null },
    setCanFollow(value) {
      canFollow = value;
      receive(waitingLink);
    },
  };
}
