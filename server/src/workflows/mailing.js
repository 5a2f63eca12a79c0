import { Refusal } from '../utils/Refusal.js';

/** For mail that someone is waiting for. It skips the outbox, so a failure is theirs to hear. */
export async function sendAtOnce({ mailer, logger }, mail) {
  try {
    await mailer.send(mail);
  } catch (err) {
    logger.warn({ err }, 'mail not sent');
    throw new Refusal('mail_not_sent');
  }
}
