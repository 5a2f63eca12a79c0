import {
  DOOR_STILL_SHUT_MINUTES,
  hasEnded,
  isDoorOpenFor,
  STOWING_MINUTES,
} from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';

import { links } from '../utils/routes';
import { createNotifier } from './notifier';

const DOOR_OPEN_MINUTES = 3;

/** For each notification: when it is due for this booking, or a falsy value if it is not. */
const DUE_AT = {
  doorStillShut: ({ phase, checkedInAt }) =>
    phase === 'opening' && addMinutes(checkedInAt, DOOR_STILL_SHUT_MINUTES),
  doorOpen: (booking) =>
    !booking.returning &&
    isDoorOpenFor(booking) &&
    addMinutes(booking.unlock.openedAt, DOOR_OPEN_MINUTES),
  breakFailed: ({ phase, unlock }) =>
    phase === 'stowing' && addMinutes(unlock.sentAt, STOWING_MINUTES),
  returnFailed: ({ returning }) => returning && new Date(returning.deadlineAt ?? 0),
};

/** These are scheduled ahead, so they come even if the app is off screen or dead by then. */
export function createDoorAlerts({ device, clock, t }) {
  const notify = createNotifier({ device, clock, t });
  const ids = Object.keys(DUE_AT);
  let wasOpen = false;

  async function update(id, booking) {
    const dueAt = DUE_AT[id](booking);
    const link = hasEnded(booking) ? links.booking(booking.id) : links.rental();
    if (!dueAt) await device.notifications.withdraw(id);
    else if (isAfter(dueAt, clock.now())) await notify(id, { at: dueAt.getTime(), link });
  }

  function follow(booking) {
    const isOpen = isDoorOpenFor(booking);
    if (wasOpen && !isOpen) device.haptics.success();
    wasOpen = isOpen;
    return Promise.allSettled(ids.map((id) => update(id, booking)));
  }

  return {
    follow,
    withdraw: () => Promise.allSettled(ids.map((id) => device.notifications.withdraw(id))),
  };
}
