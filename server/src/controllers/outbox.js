import { alertById } from '../models/alerts.js';
import { bookingById } from '../models/bookingViews.js';
import { claimDueMails, deleteMail } from '../models/mails.js';
import { refundById } from '../models/refunds.js';
import { alertMail, lockerClosedMail, receiptMail, refundMail } from '../views/mails.js';

const AT_A_TIME = 10;

const KINDS = {
  receipt: { load: bookingById, write: receiptMail },
  refund: { load: refundById, write: refundMail },
  alert: { load: alertById, write: alertMail },
  locker_closed: {
    load: bookingById,
    write: lockerClosedMail,
    isOutdated: ({ state, locker }) => state !== 'reserved' || locker.state !== 'out_of_service',
  },
};

export async function sendDueMail(context) {
  const logFailure = (err) => context.logger.warn({ err }, 'mail not sent yet');
  const mails = await claimDueMails(context.db, context.clock.now(), AT_A_TIME);
  await Promise.all(mails.map((mail) => deliver(context, mail).catch(logFailure)));
}

async function deliver({ db, mailer }, { id, kind, aboutId, email, language }) {
  const { load, write, isOutdated } = KINDS[kind];
  const subject = await load(db, aboutId);
  if (email && !isOutdated?.(subject))
    await mailer.send({ to: email, ...write(language, subject) });
  await deleteMail(db, id);
}
