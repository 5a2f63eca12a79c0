import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { listAlertsOfBooking } from '../models/alerts.js';
import { listEventsAroundRental } from '../models/events.js';
import { eventViews } from '../views/event.js';

const OPENS_THE_DOOR = [
  'checked_in',
  'reopened',
  'break_asked',
  'return_started',
  'opened_for_return',
  'opened_remotely',
];

/** Takes events, newest first. A step that opened the door gets it as `door: {openedAt, shutAt}`. */
export function foldDoorSignals(events) {
  const history = [];
  let step = null;

  for (const event of events.toReversed()) {
    const isOwnOpening =
      event.kind === 'door_opened' &&
      step &&
      !step.door &&
      differenceInMinutes(event.at, step.at) < 1;
    if (isOwnOpening) step.door = { openedAt: event.at };
    else if (event.kind === 'door_closed' && step && !step.door?.shutAt) {
      step.door = { ...step.door, shutAt: event.at };
    } else if (event.kind !== 'waiting_for_door') history.unshift({ ...event });

    if (OPENS_THE_DOOR.includes(event.kind)) step = history[0];
    if (event.kind === 'door_opened' && !isOwnOpening) step = null;
  }
  return history;
}

/** A booking's own `events`, with what was declared for it and what went on around it. */
export async function loadHistory(db, { booking, events, now }) {
  const { beach, lockerId, termsVersion, weightConfirmed, jacketsConfirmed } = booking;
  const around = await listEventsAroundRental(db, {
    beachId: beach.id,
    lockerId,
    from: booking.checkedInAt,
    until: booking.closedAt ?? now,
  });
  const alerts = await listAlertsOfBooking(db, booking.id);

  const moreDetails = {
    booked: { termsVersion, weightConfirmed, jacketsConfirmed },
    // Check-in is refused under any other.
    checked_in: { flag: 'green' },
    ended: { note: booking.endNote },
  };
  const rows = [
    ...alerts.map(({ id, kind, createdAt }) => ({
      id,
      kind: 'alert_raised',
      at: createdAt,
      details: { alert: kind },
    })),
    ...[...events, ...around]
      .sort((one, other) => other.id - one.id)
      .map((event) => ({ ...event, details: { ...event.details, ...moreDetails[event.kind] } })),
  ];
  rows.sort((one, other) => other.at - one.at);
  return foldDoorSignals(eventViews(rows, beach.timeZone));
}
