import { subMinutes } from 'date-fns/subMinutes';

import { ALERT_KINDS, KINDS_IN_ORDER } from '../domain/alerts/kinds.js';
import { claimAlertsToRepeat } from '../models/alerts.js';
import { queueMailToOperators } from '../models/mails.js';

const REPEAT_MINUTES = 5;
const REPEATING_KINDS = KINDS_IN_ORDER.filter((kind) => ALERT_KINDS[kind].repeats);

/** One mail for each rental, about its most pressing alert. */
export function repeatUrgentMail({ db, clock }) {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const alerts = await claimAlertsToRepeat(tx, {
      kinds: REPEATING_KINDS,
      unmailedSince: subMinutes(now, REPEAT_MINUTES),
      now,
    });
    alerts.sort(
      (one, other) => REPEATING_KINDS.indexOf(one.kind) - REPEATING_KINDS.indexOf(other.kind),
    );

    const mailedBookingIds = new Set();
    for (const { id, bookingId } of alerts) {
      if (mailedBookingIds.has(bookingId)) continue;
      mailedBookingIds.add(bookingId);
      await queueMailToOperators(tx, { kind: 'alert', aboutId: id, isUrgent: true, now });
    }
  });
}
