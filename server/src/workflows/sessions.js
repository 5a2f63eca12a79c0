import { SECOND } from '@paddlehatch/rules';
import { addHours } from 'date-fns/addHours';

import { extendSession, findUserOfSession, insertSession } from '../models/sessions.js';
import { findOrInsertUser, markSignedIn } from '../models/users.js';
import { Refusal } from '../utils/Refusal.js';

const TOKEN_LIFE_HOURS = 30 * 24;

/** Signs this address in, and makes its account if there is none. */
export async function startSession({ db, clock, tokens }, { email, language }) {
  const user = await findOrInsertUser(db, { email, language });
  const now = clock.now();
  await markSignedIn(db, { userId: user.id, language, now });
  const expiresAt = addHours(now, TOKEN_LIFE_HOURS);
  const session = await insertSession(db, { userId: user.id, expiresAt });
  return { user, token: tokens.sign({ user, sessionId: session.id, now, expiresAt }) };
}

/** Returns a new token for the same session. */
export async function renewSession({ db, clock, tokens }, user) {
  const { sessionId } = user;
  const now = clock.now();
  const expiresAt = addHours(now, TOKEN_LIFE_HOURS);
  await extendSession(db, { sessionId, expiresAt });
  return tokens.sign({ user, sessionId, now, expiresAt });
}

/** The role comes from the database: the one in the token only shows a tab. */
export async function authenticate({ db, clock, tokens }, token) {
  const claims = tokens.read(token, clock.now());
  if (!claims) throw new Refusal('signed_out');
  const user = await findUserOfSession(db, claims.sid);
  if (!user) throw new Refusal('signed_out');
  return { ...user, sessionId: claims.sid, expiresAt: claims.exp * SECOND };
}
