import { createHmac, createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';

const seconds = (time) => Math.floor(time / 1000);

export function createTokens(secret) {
  // jsonwebtoken would parse a string secret again on every call, at twenty times the cost.
  const key = createSecretKey(secret, 'utf8');

  const verified = new LRUCache({ max: 20_000 });

  return {
    sign({ user, sessionId, now, expiresAt }) {
      const times = { iat: seconds(now), exp: seconds(expiresAt) };
      return jwt.sign({ sub: user.id, sid: sessionId, role: user.role, ...times }, key);
    },

    /** The claims, or null for a token that is forged or has expired. */
    read(token, now) {
      const known = verified.get(token);
      if (known?.exp > seconds(now)) return known;
      try {
        const claims = jwt.verify(token, key, {
          algorithms: ['HS256'],
          clockTimestamp: seconds(now),
        });
        verified.set(token, claims);
        return claims;
      } catch {
        return null;
      }
    },

    /** A keyed hash: a copy of the database alone gives away no code or address. */
    fingerprint: (text) => createHmac('sha256', key).update(`fingerprint ${text}`).digest('hex'),
  };
}
