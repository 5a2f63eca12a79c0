import { createInstance } from 'i18next';

import { isAlwaysOpen } from './availability.js';
import { en } from './locales/en.js';
import { es } from './locales/es.js';
import {
  clockText,
  coordinatesText,
  dateText,
  dayText,
  distanceText,
  moneyText,
  namedPlaceText,
} from './wording.js';

const DEFAULT_LOCALE = 'en-GB';
const SPOKEN_LOCALE = /^(en|es)(-[a-z]{2})?(?![a-z])/i;

const FORMATS = {
  clock: clockText,
  coordinates: coordinatesText,
  date: dateText,
  day: dayText,
  distance: distanceText,
  money: moneyText,
};

/** The first of these language tags that we speak, cut down to language and region. */
export function chooseLocale(tags) {
  return tags.map((tag) => SPOKEN_LOCALE.exec(tag)?.[0]).find(Boolean) ?? DEFAULT_LOCALE;
}

/** An i18next instance with one side's own strings on top of the shared catalogue. */
export function createTranslator(strings, locale = DEFAULT_LOCALE) {
  const translator = createInstance();
  translator.init({
    resources: {
      en: { translation: { ...en, ...strings.en } },
      es: { translation: { ...es, ...strings.es } },
    },
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) => console.warn(`Missing string: ${key}`),
    // These are plain text. Whatever writes HTML escapes the finished sentence.
    interpolation: { escapeValue: false },
  });
  for (const [name, format] of Object.entries(FORMATS)) {
    translator.services.formatter.add(name, format);
  }
  return translator;
}

export function refusalText(t, { code, values }) {
  return t(`refusals.${code}`, { replace: values ?? {}, context: values?.cause });
}

export function alertText(t, { kind, details, position, beachName, lockerName, reportText }) {
  return {
    title: t(`alerts.${kind}.title`),
    place: namedPlaceText({ beachName, lockerName }),
    advice: reportText
      ? t('alerts.quoted', { reportText })
      : t(`alerts.${kind}.advice`, { replace: details, context: details.cause }),
    lastPosition: position && t('alerts.lastPosition', { position }),
  };
}

export function partyText(t, { adults, children }) {
  return t(children > 0 ? 'parties.withChild' : 'parties.adultsOnly', { count: adults });
}

export function hoursText(t, beach) {
  return isAlwaysOpen(beach)
    ? t('hours.always')
    : t('hours.between', { opensAt: beach.opensAt, closesAt: beach.closesAt });
}
