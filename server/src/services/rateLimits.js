import { DAY, HOUR, MINUTE } from '@paddlehatch/rules';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from '../utils/Refusal.js';

// Those for an IP address leave room for a whole beach on one Wi-Fi.
const LIMITS = {
  codesPerEmail: { calls: 5, per: 15 * MINUTE },
  dailyCodesPerEmail: { calls: 20, per: DAY },
  codesPerIp: { calls: 600, per: 15 * MINUTE },
  signInsPerIp: { calls: 1200, per: 15 * MINUTE },
  reportsPerUser: { calls: 30, per: HOUR },
  spreadsheetsPerUser: { calls: 120, per: HOUR },
  labelsPerIp: { calls: 60, per: MINUTE },
};

/** Returns `rateLimit(limit, who)`, which refuses once `who` has used that limit up. */
export function createRateLimits(pool, tokens) {
  const limiters = {};
  for (const [name, { calls, per }] of Object.entries(LIMITS)) {
    limiters[name] = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: calls,
      duration: per / 1000,
    });
  }

  return async function rateLimit(limit, who) {
    try {
      await limiters[limit].consume(tokens.fingerprint(who));
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw new Refusal('too_many_requests', { minutes: Math.ceil(outcome.msBeforeNext / MINUTE) });
    }
  };
}
