import { readLockerCode } from '@paddlehatch/rules';

import { APP_SCHEME } from '../utils/routes';

const config = {
  initialRouteName: 'Tabs',
  screens: {
    Door: { path: 'l/:code', parse: { code: readLockerCode } },
    BookingDetail: 'bookings/:bookingId',
    ActiveRental: 'rental',
    Rental: 'operator/rentals/:id',
    FiledReport: 'operator/reports/:id',
    Locker: 'operator/lockers/:id',
    Beach: 'operator/beaches/:id',
  },
};

/**
 * Door links and tapped notifications both reach their screen as a link. One that arrives before
 * sign-in or registration waits until `setCanFollow(true)`.
 */
export function createLinking({ device, serverUrl, scans }) {
  const { system, notifications } = device;
  let follow = null;
  let canFollow = false;
  let waitingLink = null;

  function receive(link) {
    if (!link) return;
    waitingLink = canFollow ? null : link;
    if (canFollow) follow(link);
  }

  function receiveFromOutside(link) {
    const code = link && readLockerCode(link);
    if (code) scans.remember(code);
    receive(link);
  }

  function subscribe(listener) {
    follow = listener;
    receive(notifications.launchLink());
    system.launchLink().then(receiveFromOutside);
    const stopLinks = system.watchLinks(receiveFromOutside);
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
