import { compassPointTo, MINUTE, SECOND } from '@paddlehatch/rules';

import { links } from '../utils/routes';
import { createNotifier } from './notifier';

const REMINDERS = { endingSoon: -15 * MINUTE, overdue: 15 * MINUTE };
const REMINDER_LEAD_MS = 45 * SECOND;
const SILENCE_ALLOWED_MS = 3 * MINUTE;
const IDS = ['warning', 'alarm', 'recall', 'comeIn', 'stopped', ...Object.keys(REMINDERS)];

const remindersFor = (endAt) =>
  Object.entries(REMINDERS).map(([id, fromEnd]) => ({ id, at: Date.parse(endAt) + fromEnd }));

/** Everything that the phone says by itself during a rental. None of it needs a connection. */
export function createRentalAlerts({ device, clock, t }) {
  const { notifications } = device;

  // Sound, vibration and notification each go ahead whether or not the others can.
  const all = (...attempts) => Promise.allSettled(attempts);

  const notify = createNotifier({ device, clock, t });

  async function replace(id, notification) {
    await notifications.withdraw(id);
    await notify(id, notification);
  }

  function sound(id, values) {
    const { alarm, haptics } = device;
    return all(notify(id, { values, urgency: 'alarm' }), alarm.sound(), haptics.warning());
  }

  return {
    range(alert, fix, { locker, beach }) {
      const direction = t(`compass.${compassPointTo(fix, locker)}`);
      const values = { distanceM: fix.distanceM, limitM: beach.maxDistanceM, direction };
      if (alert !== 'warning') return sound('alarm', values);
      return all(notify('warning', { values }), device.haptics.warning());
    },

    flag(flag) {
      if (flag === 'red') return sound('recall');
      const comeIn = flag === 'yellow' ? notify('comeIn') : notifications.withdraw('comeIn');
      return all(comeIn, notifications.withdraw('recall'));
    },

    remindOfEnd({ endAt }) {
      const ahead = remindersFor(endAt).filter(({ at }) => at - REMINDER_LEAD_MS > clock.now());
      return all(...ahead.map(({ id, at }) => notify(id, { values: { endAt }, at })));
    },

    /** Android may hold a scheduled reminder back, so a fix just before its time shows it itself. */
    remindIfDue({ endAt }, { lastFixAt, fixAt }) {
      const isJustAhead = (at) =>
        lastFixAt < at - REMINDER_LEAD_MS && at - REMINDER_LEAD_MS <= fixAt && fixAt < at;
      const due = remindersFor(endAt).filter(({ at }) => isJustAhead(at));
      return all(...due.map(({ id }) => replace(id, { values: { endAt } })));
    },

    /** The system shows this unless another fix comes in time, even if the app is dead by then. */
    expectNextFix(hasBackgroundTracking) {
      const urgency = hasBackgroundTracking ? 'alarm' : 'reminder';
      return all(replace('stopped', { urgency, at: clock.now() + SILENCE_ALLOWED_MS }));
    },

    ended: (bookingId) => all(notify('ended', { link: links.booking(bookingId) })),

    withdraw() {
      device.alarm.silence();
      return all(...IDS.map((id) => notifications.withdraw(id)));
    },
  };
}
