import { chooseLocale } from '@paddlehatch/rules';

import { holderOfToken } from '../controllers/signIn.js';
import { Refusal } from '../utils/Refusal.js';

export function bearerToken(request) {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function localeOf(request) {
  return chooseLocale(request.acceptsLanguages());
}

/** Sets `request.caller`, or refuses. `access` is 'public', 'user' or 'operator'. */
export function identifyCaller(context, access) {
  return async (request, _response, next) => {
    const user = access === 'public' ? {} : await holderOfToken(context, bearerToken(request));
    if (access === 'operator' && user.role !== 'operator') throw new Refusal('operators_only');
    request.caller = { ...user, ip: request.ip, locale: localeOf(request) };
    next();
  };
}
