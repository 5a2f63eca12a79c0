import { differenceInHours } from 'date-fns/differenceInHours';

import { loadAlert } from '../domain/alerts/handling.js';
import { loadBooking } from '../domain/booking/withBooking.js';
import { loadPayment, loadRefund } from '../domain/refunds.js';
import { claimDueMails, deleteMail } from '../models/mails.js';
import {
  alertMail,
  bookingMail,
  receiptMail,
  refundMail,
  refundRejectedMail,
  timeAddedMail,
} from '../views/mails.js';
import { forAllRows } from './forEachRow.js';

const MAILS_AT_ONCE = 10;
const EXPIRES_AFTER_HOURS = 72;

const MAIL_KINDS = {
  receipt: { load: loadBooking, write: receiptMail },
  time_added: { load: loadPayment, write: timeAddedMail },
  refund: { load: loadRefund, write: refundMail },
  refund_rejected: { load: loadRefund, write: refundRejectedMail },
  alert: {
    load: loadAlert,
    write: alertMail,
    isOutdated: (alert, recipient) => alert.clearedAt !== null || recipient.role !== 'operator',
  },
  no_show: { load: loadBooking, write: bookingMail('noShow') },
  operator_cancelled: { load: loadBooking, write: bookingMail('operatorCancelled') },
  kit_not_returned: { load: loadBooking, write: bookingMail('kitNotReturned') },
  flag_lowered: {
    load: loadBooking,
    write: bookingMail('flagLowered'),
    isOutdated: ({ state, beach }) => state !== 'reserved' || beach.flag === 'green',
  },
  flag_restored: {
    load: loadBooking,
    write: bookingMail('flagRestored'),
    isOutdated: ({ state, beach }) => state !== 'reserved' || beach.flag !== 'green',
  },
  board_late: {
    load: loadBooking,
    write: bookingMail('boardLate'),
    isOutdated: ({ state, locker }) => state !== 'reserved' || locker.state !== 'in_use',
  },
  board_back: {
    load: loadBooking,
    write: bookingMail('boardBack'),
    isOutdated: ({ state, locker }) => state !== 'reserved' || locker.state !== 'available',
  },
  locker_closed: {
    load: loadBooking,
    write: bookingMail('lockerClosed'),
    isOutdated: ({ state, locker }) => state !== 'reserved' || locker.state !== 'out_of_service',
  },
};

export async function sendDueMail(context) {
  const mails = await claimDueMails(context.db, { now: context.clock.now(), limit: MAILS_AT_ONCE });
  await forAllRows(context, mails, (mail) =>
    deliver(context, mail).catch((err) => handleFailure(context, { mail, err })),
  );
}

async function handleFailure({ db, clock, logger }, { mail, err }) {
  if (differenceInHours(clock.now(), mail.firstTriedAt) < EXPIRES_AFTER_HOURS) {
    logger.warn({ err }, 'mail not sent yet');
    return;
  }
  await deleteMail(db, mail.id);
  logger.error({ err, kind: mail.kind, aboutId: mail.aboutId }, 'mail expired');
}

async function deliver({ db, mailer, publicUrl }, { id, kind, aboutId, email, language, role }) {
  const { load, write, isOutdated } = MAIL_KINDS[kind];
  const about = await load(db, aboutId);
  if (email && !isOutdated?.(about, { role })) {
    await mailer.send({ to: email, ...write(language, { ...about, publicUrl }) });
  }
  await deleteMail(db, id);
}
