import { doorLink, lockerText } from '@paddlehatch/rules';

import { letterHtml } from './letter.js';
import { translatorFor } from './translate.js';

/** What a phone's own camera shows for the QR code on a door. */
export function doorPage(locale, locker) {
  const t = translatorFor(locale);
  return letterHtml(locale, {
    title: lockerText(locker),
    paragraphs: [t('pages.door.body'), t('pages.door.install')],
    action: { label: t('pages.openApp'), url: doorLink('paddlehatch:/', locker.code) },
  });
}

export function backFromBankPage(locale) {
  const t = translatorFor(locale);
  return letterHtml(locale, {
    title: t('pages.bank.title'),
    paragraphs: [t('pages.bank.body')],
    action: { label: t('pages.openApp'), url: 'paddlehatch://payment-return', atOnce: true },
  });
}

/** Mail apps follow only web links, so a link into the app goes through this page. */
export function handOverPage(locale, path) {
  const t = translatorFor(locale);
  return letterHtml(locale, {
    title: t('pages.openApp'),
    paragraphs: [t('pages.lost')],
    action: { label: t('pages.openApp'), url: `paddlehatch://${path}`, atOnce: true },
  });
}

export function refusalPage(locale, message) {
  return letterHtml(locale, { title: message, paragraphs: [translatorFor(locale)('pages.lost')] });
}
