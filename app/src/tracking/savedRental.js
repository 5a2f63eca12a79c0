import { NO_FIX_CLOCK, RANGE_AT_LOCKER } from '@paddlehatch/rules';

import { createSavedState } from './savedState';

export const NO_RENTAL = {
  booking: null,
  range: RANGE_AT_LOCKER,
  trail: [],
  fixClock: NO_FIX_CLOCK,
  // Whether distance control works with the phone locked. Null until that is known.
  hasBackgroundTracking: null,
  isHeadingBack: false,
  announced: null,
  recall: null,
  reportedRecall: null,
  needsBriefing: false,
  // When the door was asked to open during a break, for as long as we have not heard what followed.
  reopenSentAt: null,
  breakEndedAt: null,
  // An unlock failed for want of a signal, and the server has not been reached since.
  awaitsSignal: false,
  // The unlock whose door the renter has chosen to leave as it is.
  doorLeftFor: null,
  // The booking that was tracked last, and its revision when that stopped.
  endedId: null,
  endedRevision: 0,
};

const FORMAT = 2;

/** Format 1 carries no number. */
function upgrade(saved) {
  if (saved.format === FORMAT) return saved;
  const { isGuarded = null, booking, ...unchanged } = saved;
  return {
    ...unchanged,
    hasBackgroundTracking: isGuarded,
    booking: booking && upgradeBooking(booking),
  };
}

/** As the server migrates it. The first booking that is fetched replaces this one. */
function upgradeBooking({ lastUnlockAt, ...booking }) {
  let phase = booking.doorOpenedAt ? 'out' : 'opening';
  if (booking.returning) phase = 'returning';

  const unlock = {
    id: 'unknown',
    purpose: booking.returning ? 'return' : 'check_in',
    sentAt: lastUnlockAt,
    answeredAt: lastUnlockAt,
    openedAt: booking.locker.doorClosed === false ? lastUnlockAt : null,
  };
  return {
    phase,
    unlock,
    revision: 0,
    kitReports: [],
    payments: [
      {
        id: booking.paymentId,
        amountCents: booking.priceCents,
        currency: booking.currency,
        card: booking.card,
      },
    ],
    maxDistanceM: booking.beach.maxDistanceM,
    ...booking,
  };
}

/** What the phone knows of the active rental, kept through restarts. */
export function createSavedRental(storage) {
  return createSavedState({
    storage,
    key: 'rental',
    initial: { ...NO_RENTAL, format: FORMAT },
    upgrade,
  });
}
