import { compassPointTo, MINUTE, SECOND } from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';

import { links } from '../utils/routes';
import { createNotifier } from './notifier';

const REMINDER_MINUTES_FROM_END = { endingSoon: -15, overdue: 15 };
const REMINDER_LEAD_MS = 45 * SECOND;
const SILENCE_ALLOWED_MS = 3 * MINUTE;
const WATCH_IDS = ['warning', 'alarm', 'recall', 'recallAgain', 'comeIn', 'stopped'];

function remindersFor(endAt) {
  return Object.entries(REMINDER_MINUTES_FROM_END).map(([id, minutes]) => ({
    id,
    at: addMinutes(endAt, minutes).getTime(),
  }));
}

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

    remindOfEnd({ endAt }) {
      const ahead = remindersFor(endAt).filter(({ at }) => at - REMINDER_LEAD_MS > clock.now());
      return attempt(...ahead.map(({ id, at }) => notify(id, { values: { endAt }, at })));
    },

    /** Android may hold a scheduled reminder back, so a fix just before its time shows it itself. */
    remindIfDue({ endAt }, { lastFixAt, fixAt }) {
      const isJustAhead = (at) =>
        lastFixAt < at - REMINDER_LEAD_MS && at - REMINDER_LEAD_MS <= fixAt && fixAt < at;
      const due = remindersFor(endAt).filter(({ at }) => isJustAhead(at));
      return attempt(...due.map(({ id }) => replace(id, { values: { endAt } })));
    },

    /** The system shows this unless another fix comes in time, even if the app is dead by then. */
    expectNextFix(hasBackgroundTracking) {
      const urgency = hasBackgroundTracking ? 'alarm' : 'reminder';
      return replace('stopped', { urgency, at: clock.now() + SILENCE_ALLOWED_MS });
    },

    ended: (bookingId) => attempt(notify('ended', { link: links.booking(bookingId) })),

    withdrawAll() {
      voice.silence();
      return withdraw(...WATCH_IDS, ...Object.keys(REMINDER_MINUTES_FROM_END));
    },
  };
}
