import { compassPointTo, MINUTE } from '@paddlehatch/rules';

import { links } from '../utils/routes';
import { createNotifier } from './notifier';

const SILENCE_ALLOWED_MS = 3 * MINUTE;
const WATCH_IDS = ['warning', 'alarm', 'recall', 'recallAgain', 'comeIn', 'stopped', 'signalBack'];

/** Everything that the phone says by itself during a rental. None of it needs a connection. */
export function createRentalAlerts({ device, clock, voice, t }) {
  const notify = createNotifier({ device, clock, t });

  // Each goes ahead whether or not the others can.
  const attempt = (...promises) => Promise.allSettled(promises);
  const withdraw = (...ids) => attempt(...ids.map((id) => device.notifications.withdraw(id)));

  async function replace(id, notification) {
    await withdraw(id);
    await attempt(notify(id, notification));
  }

  function raise(id, { tone, values = {}, link }) {
    voice.announce(tone, t(`notifications.${id}.spoken`, values));
    return attempt(
      notify(id, { values, link, urgency: tone === 'alarm' ? 'alarm' : 'reminder' }),
      device.haptics.warning(),
    );
  }

  return {
    range(alert, fix, { locker, maxDistanceM }) {
      const direction = t(`compass.${compassPointTo(fix, locker)}`);
      const values = { distanceM: fix.distanceM, limitM: maxDistanceM, direction };
      const name = alert === 'warning' ? 'warning' : 'alarm';
      return raise(name, { tone: name, values });
    },

    backIn: (zone) => (zone === 'near' ? withdraw('alarm') : withdraw('alarm', 'warning')),

    async flag(flag) {
      if (flag === 'red') {
        const link = links.recall();
        await raise('recall', { tone: 'alarm', link });
        // The system repeats this one, so it needs neither a fix nor a running app.
        await replace('recallAgain', { urgency: 'alarm', link, everySeconds: 60 });
        return;
      }
      await withdraw('recall', 'recallAgain', 'comeIn');
      if (flag === 'yellow') await raise('comeIn', { tone: 'warning' });
    },

    recallAnswered: () => withdraw('recallAgain'),

    signalBack: () => attempt(notify('signalBack'), device.haptics.success()),

    /** The system shows this unless another fix comes in time, even if the app is dead by then. */
    expectNextFix(hasBackgroundTracking) {
      const urgency = hasBackgroundTracking ? 'alarm' : 'reminder';
      return replace('stopped', { urgency, at: clock.now() + SILENCE_ALLOWED_MS });
    },

    ended: (bookingId) => attempt(notify('ended', { link: links.booking(bookingId) })),

    withdrawAll() {
      voice.silence();
      return withdraw(...WATCH_IDS);
    },
  };
}
