import { refusalText } from '@paddlehatch/rules';

import { isLockTimeout } from '../services/database.js';
import { localeOf } from '../utils/locale.js';
import { InputRefusal, Refusal } from '../utils/Refusal.js';
import { refusalPage } from '../views/pages.js';
import { translatorFor } from '../views/translate.js';

// Any other refusal is a 409, or a 400 if it is about a field.
const STATUSES = {
  unreadable_request: 400,
  code_wrong: 400,
  photo_unreadable: 400,
  card_expired: 400,
  signed_out: 401,
  card_declined: 402,
  payment_failed: 402,
  payment_unconfirmed: 402,
  operators_only: 403,
  not_found: 404,
  request_too_large: 413,
  locker_not_responding: 424,
  mail_not_sent: 424,
  too_many_requests: 429,
  server_fault: 500,
  busy: 503,
};

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (isLockTimeout(error)) return new Refusal('busy');
  // Express and its body parser mark what they could not read with a 4xx of their own.
  if (error.status === 413) return new Refusal('request_too_large');
  if (error.status >= 400 && error.status < 500) return new Refusal('unreadable_request');
  return new Refusal('server_fault');
}

export function answerErrors(error, req, res, _next) {
  const refusal = asRefusal(error);
  const { code, values } = refusal;
  if (code === 'server_fault') req.context.logger.error({ err: error }, 'request failed');

  const locale = localeOf(req);
  const message = refusalText(translatorFor(locale), refusal);
  res.status(STATUSES[code] ?? (refusal instanceof InputRefusal ? 400 : 409));
  if (req.accepts('json', 'html') === 'html') res.send(refusalPage(locale, message));
  else res.json({ code, message, values });
}
