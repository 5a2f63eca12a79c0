import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE, SECOND } from '@paddlehatch/rules';

import { clearFinishedAlerts } from './clearFinishedAlerts.js';
import { closeMissedBookings } from './closeMissedBookings.js';
import { endExpiredBreaks } from './endExpiredBreaks.js';
import { failExpiredReturns } from './failExpiredReturns.js';
import { createHeartbeat } from './heartbeat.js';
import { lowerUnconfirmedFlags } from './lowerUnconfirmedFlags.js';
import { payDueRefunds } from './payDueRefunds.js';
import { purgeOldData } from './purgeOldData.js';
import { raiseDueAlerts } from './raiseDueAlerts.js';
import { recoverOverduePayments } from './recoverOverduePayments.js';
import { removeCardsAtGateway } from './removeCardsAtGateway.js';
import { repeatUrgentMail } from './repeatUrgentMail.js';
import { sendDueMail } from './sendDueMail.js';
import { tellOfLateBoards } from './tellOfLateBoards.js';
import { trackRelays } from './trackRelays.js';
import { withdrawUnopenedLockers } from './withdrawUnopenedLockers.js';

// Each job finds its work in the database by the time, so any process may run it at any moment.
const JOBS = [
  { run: trackRelays, everyMs: 30 * SECOND },
  { run: failExpiredReturns, everyMs: SECOND },
  { run: endExpiredBreaks, everyMs: SECOND },
  { run: closeMissedBookings, everyMs: 5 * SECOND },
  { run: tellOfLateBoards, everyMs: 5 * SECOND },
  { run: withdrawUnopenedLockers, everyMs: 5 * SECOND },
  { run: recoverOverduePayments, everyMs: 5 * SECOND },
  { run: payDueRefunds, everyMs: SECOND },
  { run: removeCardsAtGateway, everyMs: SECOND },
  { run: lowerUnconfirmedFlags, everyMs: 5 * SECOND },
  { run: raiseDueAlerts, everyMs: 5 * SECOND },
  { run: clearFinishedAlerts, everyMs: SECOND },
  { run: repeatUrgentMail, everyMs: 5 * SECOND },
  { run: sendDueMail, everyMs: SECOND },
  { run: purgeOldData, everyMs: 10 * MINUTE },
];

/** A job comes round again, so it passes a locked row by instead of waiting for it. */
function withLittlePatience({ db, ...context }) {
  return { ...context, db: { ...db, transaction: (work) => db.transaction(work, { tries: 2 }) } };
}

export function createJobs(context) {
  const stopping = new AbortController();
  const recordHeartbeat = createHeartbeat();
  const jobs = [{ run: recordHeartbeat, everyMs: SECOND }, ...JOBS];
  setMaxListeners(jobs.length, stopping.signal);
  let loops = [];

  // A loop for each, so that a stalled gateway or mail server holds up no safety alert.
  async function repeat({ run, everyMs }) {
    while (!stopping.signal.aborted) {
      await run(withLittlePatience(context)).catch((err) =>
        context.logger.error({ err, job: run.name }, 'job failed'),
      );
      // Stopping rejects the sleep.
      await sleep(everyMs, null, { signal: stopping.signal }).catch(() => {});
    }
  }

  return {
    recordHeartbeat: () => recordHeartbeat(context),
    start() {
      loops = jobs.map(repeat);
    },
    async runOnce() {
      for (const { run } of jobs) await run(withLittlePatience(context));
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
