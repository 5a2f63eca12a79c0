import { isAtOrAfter } from '@paddlehatch/rules';

import { withFlagAsKnown } from './recall';
import { NO_RENTAL } from './savedRental';

/** Replies and live events can overtake each other. */
export function isOutdated({ booking: tracked, endedId, endedRevision }, booking) {
  if (booking.id === tracked?.id) return booking.revision < tracked.revision;
  return booking.id === endedId && booking.revision < endedRevision;
}

/** An old green must not undo a red. */
export function newerBeach(known, heard) {
  return isAtOrAfter(heard.flagUpdatedAt, known.flagUpdatedAt) ? heard : known;
}

/** What news of an active booking changes in the saved rental, or null if it is no news. */
export function changesFor(rental, heard) {
  const tracked = rental.booking;
  if (tracked?.id !== heard.id) {
    const isAtStart = ['opening', 'collecting'].includes(heard.phase);
    return {
      ...NO_RENTAL,
      booking: heard,
      needsBriefing: heard.firstRental && !heard.lessonSeen && isAtStart,
    };
  }

  const booking = { ...heard, beach: newerBeach(tracked.beach, heard.beach) };
  if (JSON.stringify(booking) === JSON.stringify(tracked)) return null;

  const wasOnBreak = tracked.phase === 'break';
  if (wasOnBreak === (booking.phase === 'break')) return { booking };
  if (!wasOnBreak) return { ...NO_RENTAL, booking };
  return {
    booking,
    reopenSentAt: null,
    breakEndedAt: Date.parse(booking.unlock.sentAt),
    ...withFlagAsKnown(booking.beach),
  };
}
