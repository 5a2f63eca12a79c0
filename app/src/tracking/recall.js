import { ALARM_REPEATS_AFTER_MS } from '@paddlehatch/rules';

import { isOnBreak } from './emergency';

/** Tells the renter of each change of flag, and the operator how far a recall has got. */
export function createRecall({ rental, alerts, api, clock }) {
  /** Once for each change. A red flag repeats every minute until it is acknowledged. */
  async function announce() {
    const { booking, announced, recall } = rental.get();
    if (!booking || isOnBreak(rental.get())) return;
    const { flag, flagSince } = booking.beach;
    const now = clock.now();

    const isNews = announced?.flagSince !== flagSince;
    const isDueAgain = recall === 'delivered' && now - announced.at >= ALARM_REPEATS_AFTER_MS;
    if (!isNews && !isDueAgain) return;

    const fresh = isNews && { recall: flag === 'red' ? 'delivered' : null, reportedRecall: null };
    const saved = rental.change({ announced: { flagSince, at: now }, ...fresh });
    await Promise.all([alerts.flag(flag), saved]);
  }

  async function tellServer() {
    const { booking, recall, reportedRecall } = rental.get();
    if (recall === reportedRecall) return;
    try {
      await api.bookings.answerRecall(booking.id, recall);
      if (rental.get().recall === recall) await rental.change({ reportedRecall: recall });
    } catch {
      // The next upload tries again.
    }
  }

  return { announce, tellServer };
}

/** The changes that take a flag as known, for a renter who is ashore and needs no alarm. */
export function withFlagAsKnown({ flag, flagSince }) {
  const recall = flag === 'red' ? 'acknowledged' : null;
  return { announced: { flagSince }, recall, reportedRecall: recall };
}
