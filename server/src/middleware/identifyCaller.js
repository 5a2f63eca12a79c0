import { chooseLocale } from '@paddlehatch/rules';

import { holderOfToken } from '../controllers/signIn.js';
import { Refusal } from '../utils/Refusal.js';

export function bearerToken(request) {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function localeOf(request) {
  return chooseLocale(request.acceptsLanguages());
}

/** The country in the caller's first language, if it names one. */
export function regionOf(request) {
  return /-([a-z]{2})\b/i.exec(request.acceptsLanguages()[0])?.[1].toUpperCase();
}

/** Sets `request.caller`, or refuses. `access` is 'public', 'user' or 'operator'. */
export function identifyCaller(context, access) {
  return async (request, _response, next) => {
    const caller =
      access === 'public' ? { ip: request.ip } : await holderOfToken(context, bearerToken(request));
    if (access === 'operator' && caller.role !== 'operator') throw new Refusal('operators_only');
    request.caller = Object.assign(caller, { locale: localeOf(request) });
    next();
  };
}
