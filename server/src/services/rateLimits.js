import { DAY, HOUR, MINUTE, SECOND } from '@paddlehatch/rules';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from '../utils/Refusal.js';

// Those for an IP address leave room for a whole beach on one Wi-Fi.
const LIMITS = {
  codesPerEmailAndIp: { calls: 5, per: 15 * MINUTE },
  dailyCodesPerEmailAndIp: { calls: 20, per: DAY },
  dailyCodesPerEmail: { calls: 100, per: DAY },
  codesPerIp: { calls: 600, per: 15 * MINUTE },
  signInsPerEmailAndIp: { calls: 30, per: 15 * MINUTE },
  signInsPerIp: { calls: 1200, per: 15 * MINUTE },
  reportsPerUser: { calls: 30, per: HOUR },
  spreadsheetsPerUser: { calls: 120, per: HOUR },
  labelsPerIp: { calls: 60, per: MINUTE },
};

// These count every call, so each process keeps them in its own memory.
const GENERAL_LIMITS = {
  callsPerRenter: { calls: 1000, per: MINUTE },
  callsPerOperator: { calls: 10_000, per: MINUTE },
  pagesPerIp: { calls: 3000, per: MINUTE },
};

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
      duration: per / SECOND,
    });
  }
  for (const [name, { calls, per }] of Object.entries(GENERAL_LIMITS)) {
    limiters[name] = new RateLimiterMemory({ points: calls, duration: per / SECOND });
  }

  const keyOf = (limit, who) => (limit in LIMITS ? tokens.fingerprint(who) : who);

  return {
    /** Refuses once `who` has used the limit up. */
    async count(limit, who) {
      try {
        await limiters[limit].consume(keyOf(limit, who));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal('too_many_requests', {
          minutes: Math.ceil(outcome.msBeforeNext / MINUTE),
        });
      }
    },
    giveBack: (limit, who) => limiters[limit].reward(keyOf(limit, who)),
  };
}
