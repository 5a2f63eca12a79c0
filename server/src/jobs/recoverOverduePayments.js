import { addMinutes } from 'date-fns/addMinutes';

import { claimOverduePayments } from '../models/payments.js';
import { giveUpPayment } from '../workflows/charging.js';

export async function recoverOverduePayments(context) {
  const now = context.clock.now();
  const payments = await claimOverduePayments(context.db, { now, retryAt: addMinutes(now, 1) });
  const logFailure = (err) => context.logger.error({ err }, 'payment not recovered');
  await Promise.all(payments.map((payment) => giveUpPayment(context, payment).catch(logFailure)));
}
