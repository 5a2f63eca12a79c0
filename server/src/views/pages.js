import { letterHtml } from './letter.js';
import { translatorFor } from './translate.js';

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
