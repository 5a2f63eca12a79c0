import { randomInt } from 'node:crypto';

import { DAY, MINUTE } from '@paddlehatch/rules';

import { publish } from '../models/notices.js';
import { extendSession, insertSession, revokeSession, userOfSession } from '../models/sessions.js';
import { saveSignInCode, trySignInCode } from '../models/signInCodes.js';
import { accountFor, saveLanguage } from '../models/users.js';
import { Refusal } from '../utils/Refusal.js';
import { signInMail } from '../views/mails.js';

const CODE_LIFE = 10 * MINUTE;
const CODE_TRIES = 5;
const TOKEN_LIFE = 30 * DAY;

const hashesOf = (tokens, email, code) => ({
  emailHash: tokens.fingerprint(email),
  codeHash: tokens.fingerprint(`${email} ${code}`),
});

/** Never looks at the users, so that neither its answer nor its speed tells who has an account. */
export async function sendSignInCode(context, { email }, { ip, locale }) {
  const { db, clock, tokens, spend, mailer, logger } = context;
  await spend('codesPerIp', ip);
  await spend('codesPerEmail', email);
  await spend('dailyCodesPerEmail', email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(+clock.now() + CODE_LIFE);
  await saveSignInCode(db, { ...hashesOf(tokens, email, code), tries: CODE_TRIES, expiresAt });

  // Sent at once: the outbox would have to store the code in the clear.
  try {
    await mailer.send({ to: email, ...signInMail(locale, code) });
  } catch (err) {
    logger.warn({ err }, 'sign-in code not sent');
    throw new Refusal('mail_not_sent');
  }
}

export async function redeemSignInCode({ db, clock, tokens, spend }, { email, code }, caller) {
  await spend('signInsPerIp', caller.ip);
  const now = clock.now();
  const isRight = await trySignInCode(db, { ...hashesOf(tokens, email, code), now });
  if (!isRight) throw new Refusal('code_wrong');

  const user = await accountFor(db, { email, language: caller.locale });
  await saveLanguage(db, user.id, caller.locale);
  return startSession({ db, tokens }, user, now);
}

export async function startSession({ db, tokens }, user, now) {
  const expiresAt = new Date(+now + TOKEN_LIFE);
  const session = await insertSession(db, user.id, expiresAt);
  return { token: tokens.sign({ user, sessionId: session.id, now, expiresAt }) };
}

/** The role comes from the database: the one in the token only shows a tab. */
export async function holderOfToken({ db, clock, tokens }, token) {
  const claims = tokens.read(token, clock.now());
  const user = claims && (await userOfSession(db, claims.sid));
  if (!user) throw new Refusal('signed_out');
  return { ...user, sessionId: claims.sid, expiresAt: claims.exp * 1000 };
}

export async function renewToken({ db, clock, tokens }, _input, caller) {
  const now = clock.now();
  const expiresAt = new Date(+now + TOKEN_LIFE);
  await extendSession(db, caller.sessionId, expiresAt);
  return { token: tokens.sign({ user: caller, sessionId: caller.sessionId, now, expiresAt }) };
}

export async function revokeToken({ db }, _input, { id, sessionId }) {
  await revokeSession(db, sessionId);
  await publish(db, 'revoked', { userId: id });
}
