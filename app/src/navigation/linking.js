import { readLockerCode } from '@paddlehatch/rules';

import { APP_SCHEME } from '../utils/routes';

const config = {
  initialRouteName: 'Tabs',
  screens: {
    LockerDetail: { path: 'l/:code', parse: { code: readLockerCode } },
    BookingDetail: 'bookings/:bookingId',
    OnWater: 'rental',
    Rental: 'operator/rentals/:id',
    Locker: 'operator/lockers/:id',
    Beach: 'operator/beaches/:id',
  },
};

/** Door links and tapped notifications both reach their screen as a link. */
export function createLinking({ device, serverUrl }) {
  const { system, notifications } = device;
  return {
    prefixes: [APP_SCHEME, serverUrl],
    config,
    async getInitialURL() {
      return notifications.launchLink() ?? (await system.launchLink());
    },
    subscribe(onLink) {
      const stopLinks = system.watchLinks(onLink);
      const stopTaps = notifications.watchTaps(onLink);
      return () => {
        stopLinks();
        stopTaps();
      };
    },
  };
}
