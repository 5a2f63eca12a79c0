import { checkInWindow, freeCancelDeadline, placeText } from '@paddlehatch/rules';
import { subMinutes } from 'date-fns/subMinutes';

import { links } from '../utils/routes';
import { createNotifier } from './notifier';
import { createSavedState } from './savedState';

// iOS keeps 64 scheduled notifications at most, and a rental needs some of them.
const MAX_REMINDERS = 45;

function remindersOf(booking) {
  const window = checkInWindow(booking);
  const deadline = freeCancelDeadline(booking);
  const shared = {
    values: { ...window, deadline, place: placeText(booking) },
    link: links.booking(booking.id),
  };
  const times = {
    freeCancelEnds: subMinutes(deadline, 30),
    checkInOpen: new Date(window.opensAt),
    checkInClosing: subMinutes(window.closesAt, 10),
  };
  return Object.entries(times).map(([name, at]) => ({
    ...shared,
    name,
    id: `${name} ${booking.id}`,
    at: at.getTime(),
  }));
}

/** Keeps the phone's scheduled reminders in step with the renter's reservations. */
export function createBookingReminders({ device, clock, t }) {
  const notify = createNotifier({ device, clock, t });
  const state = createSavedState({
    storage: device.storage,
    key: 'reminders',
    initial: { scheduled: [] },
  });
  let syncing = state.loaded;

  async function sync(bookings) {
    const wanted = bookings
      .filter((booking) => booking.state === 'reserved')
      .flatMap(remindersOf)
      .slice(0, MAX_REMINDERS);
    const { scheduled } = state.get();
    if (JSON.stringify(wanted) === JSON.stringify(scheduled)) return;

    for (const { id } of scheduled) await device.notifications.withdraw(id);
    const ahead = wanted.filter(({ at }) => at > clock.now());
    const isNewForLater = ({ name, id }) =>
      name === 'checkInOpen' && !scheduled.some((old) => old.id === id);
    if (ahead.some(isNewForLater)) await device.notifications.ask();

    for (const { name, ...reminder } of ahead) await notify(name, reminder).catch(console.warn);
    await state.change({ scheduled: wanted });
  }

  return {
    follow(bookings) {
      syncing = syncing.then(() => sync(bookings)).catch(console.warn);
      return syncing;
    },
  };
}
