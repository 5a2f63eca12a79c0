import { Refusal } from '../utils/Refusal.js';
import { authenticate } from '../workflows/sessions.js';

export function bearerToken(req) {
  return /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1];
}

/** For a route that safety depends on: no other call can use up its limit. */
export function outsideGeneralLimit(req, _res, next) {
  req.allowance = req.route.path;
  next();
}

async function identifyAndCount(req) {
  const { context, allowance = 'general' } = req;
  const user = await authenticate(context, bearerToken(req));
  const limit = user.role === 'operator' ? 'callsPerOperator' : 'callsPerRenter';
  await context.rateLimits.count(limit, `${user.id} ${allowance}`);
  return user;
}

/** Sets `req.user`, or refuses. */
export async function requireUser(req, _res, next) {
  req.user = await identifyAndCount(req);
  next();
}

export async function requireOperator(req, _res, next) {
  req.user = await identifyAndCount(req);
  if (req.user.role !== 'operator') throw new Refusal('operators_only');
  next();
}
