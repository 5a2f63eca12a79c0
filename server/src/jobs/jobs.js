import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE, SECOND } from '@paddlehatch/rules';

import { clearAlerts, raiseTimedAlerts } from '../controllers/alerts.js';
import { closeMissedBookings } from '../controllers/cancelling.js';
import { sendDueMail } from '../controllers/outbox.js';
import { recoverOverduePayments } from '../controllers/payments.js';
import { purgeOldData } from '../controllers/personalData.js';
import { payDueRefunds } from '../controllers/refunds.js';
import { trackRelays } from '../controllers/relayReports.js';
import { failExpiredReturns } from '../controllers/returning.js';

// Each job finds its work in the database by the time, so any process may run it at any moment.
const JOBS = [
  { run: trackRelays, every: 30 * SECOND },
  { run: failExpiredReturns, every: SECOND },
  { run: closeMissedBookings, every: 5 * SECOND },
  { run: recoverOverduePayments, every: 5 * SECOND },
  { run: payDueRefunds, every: SECOND },
  { run: raiseTimedAlerts, every: 5 * SECOND },
  { run: clearAlerts, every: SECOND },
  { run: sendDueMail, every: SECOND },
  { run: purgeOldData, every: 10 * MINUTE },
];

export function createJobs(context) {
  const stopping = new AbortController();
  let loops = [];

  // A loop for each, so that a stalled gateway or mail server holds up no safety alert.
  async function repeat({ run, every }) {
    while (!stopping.signal.aborted) {
      await run(context).catch((err) => context.logger.error({ err, job: run.name }, 'job failed'));
      await sleep(every, null, { signal: stopping.signal }).catch(() => {});
    }
  }

  return {
    start() {
      loops = JOBS.map(repeat);
    },
    async runOnce() {
      for (const { run } of JOBS) await run(context);
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
