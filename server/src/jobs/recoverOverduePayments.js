import { addMinutes } from 'date-fns/addMinutes';

import { claimOverduePayments } from '../models/payments.js';
import { cancelPayment, refreshPayment } from '../workflows/charging.js';
import { forAllRows } from './forEachRow.js';

/** The renter may have approved a payment that nobody has asked about since, so it looks first. */
export async function recoverOverduePayments(context) {
  const now = context.clock.now();
  const payments = await claimOverduePayments(context.db, { now, retryAt: addMinutes(now, 1) });
  await forAllRows(context, payments, async (payment) => {
    const refreshed = await refreshPayment(context, payment);
    await cancelPayment(context, refreshed, { giveUpHold: true });
  });
}
