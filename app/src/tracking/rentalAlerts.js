import { compassPointTo, MINUTE } from '@paddlehatch/rules';

const REMINDERS = { endingSoon: -15 * MINUTE, overdue: 15 * MINUTE };
const SILENCE_ALLOWED = 3 * MINUTE;
const IDS = ['warning', 'alarm', 'recall', 'comeIn', 'stopped', ...Object.keys(REMINDERS)];

/** Everything that the phone says by itself during a rental. None of it needs a connection. */
export function createRentalAlerts({ device, clock, t }) {
  const { notifications } = device;

  // Sound, vibration and notification each go ahead whether or not the others can.
  const all = (...attempts) => Promise.allSettled(attempts);

  function notify(id, { values = {}, urgency = 'notice', at, opens = { screen: 'OnWater' } } = {}) {
    const title = t(`notifications.${id}.title`);
    const body = t(`notifications.${id}.body`, values);
    return notifications.show({ id, title, body, urgency, opens, at: at && clock.toPhone(at) });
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
      const ahead = Object.entries(REMINDERS)
        .map(([id, fromEnd]) => ({ id, at: Date.parse(endAt) + fromEnd }))
        .filter(({ at }) => at > clock.now());
      return all(...ahead.map(({ id, at }) => notify(id, { values: { endAt }, at })));
    },

    /** The system shows this unless another fix comes in time, even if the app is dead by then. */
    expectNextFix: () => all(notify('stopped', { at: clock.now() + SILENCE_ALLOWED })),

    ended: (bookingId) =>
      all(notify('ended', { opens: { screen: 'BookingDetail', params: { bookingId } } })),

    withdraw() {
      device.alarm.silence();
      return all(...IDS.map((id) => notifications.withdraw(id)));
    },
  };
}
