import { randomUUID } from 'node:crypto';

import { BEACH, book, eventually, freshWorld, goOut } from '@paddlehatch/dev';
import { StandInPhone } from '@paddlehatch/dev/app/StandInPhone';
import { pointFrom, SECOND } from '@paddlehatch/rules';
import { render, screen } from '@testing-library/react-native';

import { startMobileLink } from '../../../dev/standIns/mobileLink';
import { createTokenStorage } from '../../src/api/tokenStorage';
import { DEFAULT_TIMEOUTS } from '../../src/config/timeouts';
import { startApp } from '../../src/startApp';
import { choose, expectText, goTo, tap } from './gestures';

/** Before each test of the file, makes a new world and a phone that stands 35 m from its locker. */
export function freshApp(world = freshWorld()) {
  const app = {
    /** As when the system wakes the app for a fix: nothing is mounted. */
    startInBackground: () =>
      startApp({ device: app.phone.device, serverUrl: app.link.url, timeouts: app.timeouts }),

    launch() {
      const Root = app.startInBackground();
      render(<Root />);
    },

    async launchAs({ token }) {
      await createTokenStorage(app.phone.device).write(token);
      app.launch();
    },

    kill() {
      screen.unmount();
      app.phone.kill();
    },

    restart() {
      app.kill();
      app.launch();
    },

    /** Ends on Booking Detail, for a booking that starts now. */
    async launchWithBooking() {
      const booking = await book(world);
      await app.launchAs(world.renter);
      await tap(/^Check-in is open/);
      return booking;
    },

    async launchOperatorTab(list) {
      await app.launchAs(world.operator);
      await goTo('Operator');
      await choose(list);
    },

    /** Ends on On Water. */
    async launchAfloat() {
      const booking = await goOut(world);
      await app.launchAs(world.renter);
      app.phone.tapNotification(await eventually(() => app.phone.scheduled.get('stopped')));
      await expectText('500 m limit');
      return booking;
    },

    standAt: (metres, fix) => app.phone.moveTo({ ...pointFrom(world.locker, metres), ...fix }),

    /** One fix every 30 s, at each of these distances. */
    async paddleTo(...distances) {
      for (const metres of distances) {
        world.clock.advance(30 * SECOND);
        await app.standAt(metres);
      }
    },

    /** With no fix, so only what was scheduled happens. */
    letTimePass(milliseconds) {
      world.clock.advance(milliseconds);
      app.phone.fireDueNotifications();
      return app.phone.runTimers();
    },

    setOnline(isOnline) {
      if (isOnline) app.link.restore();
      else app.link.cut();
      app.phone.setOnline(isOnline);
    },

    notifiedTitles: () => app.phone.notified.map((notification) => notification.title),
  };

  beforeEach(async () => {
    app.timeouts = {
      ...DEFAULT_TIMEOUTS,
      fixMs: 1000,
      backgroundUploadMs: 15_000,
      typingPauseMs: 10,
      tickMs: 100,
      pollMs: 500,
      paymentPollMs: 100,
    };
    app.link = await startMobileLink({ serverPort: world.server.port });
    app.phone = new StandInPhone({
      now: () => world.clock.now().getTime(),
      newId: randomUUID,
      position: pointFrom(BEACH, 35),
    });
    app.phone.grantEverything();
  });
  afterEach(() => app.link.close());

  return { world, app };
}
