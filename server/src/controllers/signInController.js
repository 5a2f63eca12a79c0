import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { publishMessage } from '../models/messages.js';
import { revokeSession } from '../models/sessions.js';
import { saveSignInCode, trySignInCode } from '../models/signInCodes.js';
import { localeOf } from '../utils/locale.js';
import { networkOf } from '../utils/network.js';
import { Refusal } from '../utils/Refusal.js';
import { signInMail } from '../views/mails.js';
import { sendAtOnce } from '../workflows/mailing.js';
import { renewSession, startSession } from '../workflows/sessions.js';

const CODE_LIFE_MINUTES = 10;
const CODE_TRIES = 5;

function hashesOf(tokens, { email, code }) {
  return { emailHash: tokens.fingerprint(email), codeHash: tokens.fingerprint(`${email} ${code}`) };
}

/** Never looks at the users, so that neither its answer nor its speed tells who has an account. */
export async function sendSignInCode(req, res) {
  const { db, clock, tokens, rateLimits } = req.context;
  const { email } = req.input;
  const network = networkOf(req);
  await rateLimits.count('codesPerIp', network);

  // The tight ones come first, so that a stranger who is refused uses up nothing of the owner's.
  const limits = [
    ['codesPerEmailAndIp', `${email} ${network}`],
    ['dailyCodesPerEmailAndIp', `${email} ${network}`],
    ['dailyCodesPerEmail', email],
  ];
  for (const [limit, who] of limits) await rateLimits.count(limit, who);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    // Sent at once: the outbox would have to store the code in the clear.
    await sendAtOnce(req.context, { to: email, ...signInMail(localeOf(req), code) });
  } catch (error) {
    for (const [limit, who] of limits) await rateLimits.giveBack(limit, who);
    throw error;
  }

  // Only now, because it replaces a code that may have been delivered.
  const expiresAt = addMinutes(clock.now(), CODE_LIFE_MINUTES);
  await saveSignInCode(db, { ...hashesOf(tokens, { email, code }), tries: CODE_TRIES, expiresAt });
  res.status(204).end();
}

export async function redeemSignInCode(req, res) {
  const { db, clock, tokens, rateLimits } = req.context;
  const network = networkOf(req);
  await rateLimits.count('signInsPerIp', network);
  await rateLimits.count('signInsPerEmailAndIp', `${req.input.email} ${network}`);
  const isRight = await trySignInCode(db, { ...hashesOf(tokens, req.input), now: clock.now() });
  if (!isRight) throw new Refusal('code_wrong');

  const { token } = await startSession(req.context, {
    email: req.input.email,
    language: localeOf(req),
  });
  res.json({ token });
}

export async function renewToken(req, res) {
  res.json({ token: await renewSession(req.context, req.user) });
}

export async function revokeToken(req, res) {
  const { db } = req.context;
  await revokeSession(db, req.user.sessionId);
  await publishMessage(db, 'revoked', { userId: req.user.id });
  res.status(204).end();
}
