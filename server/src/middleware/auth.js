import { Refusal } from '../utils/Refusal.js';
import { authenticate } from '../workflows/sessions.js';

export function bearerToken(req) {
  return /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1];
}

/** Sets `req.user`, or refuses. */
export async function requireUser(req, _res, next) {
  req.user = await authenticate(req.context, bearerToken(req));
  next();
}

export async function requireOperator(req, _res, next) {
  req.user = await authenticate(req.context, bearerToken(req));
  if (req.user.role !== 'operator') throw new Refusal('operators_only');
  next();
}
