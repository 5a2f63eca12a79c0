import { createHmac, createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';

const seconds = (time) => Math.floor(time / 1000);

export function createTokens(secret) {
  // jsonwebtoken would parse a string secret again on every call, at twenty times the cost.
  const key = createSecretKey(secret, 'utf8');

  return {
    sign({ user, sessionId, now, expiresAt }) {
      const times = { iat: seconds(now), exp: seconds(expiresAt) };
      return jwt.sign({ sub: user.id, sid: sessionId, role: user.role, ...times }, key);
    },

    /** The claims, or null for a token that is forged or has expired. */
    read(token, now) {
      try {
        return jwt.verify(token, key, { algorithms: ['HS256'], clockTimestamp: seconds(now) });
      } catch {
        return null;
      }
    },

    /** A keyed hash: a copy of the database alone gives away no code or address. */
    fingerprint: (text) => createHmac('sha256', key).update(`fingerprint ${text}`).digest('hex'),
  };
}
