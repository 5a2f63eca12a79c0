import { chooseLocale } from '@paddlehatch/rules';

export function localeOf(req) {
  return chooseLocale(req.acceptsLanguages());
}

/** The country in the caller's first language, if it names one. */
export function regionOf(req) {
  return /-([a-z]{2})\b/i.exec(req.acceptsLanguages()[0])?.[1].toUpperCase();
}
