import {
  alertText,
  cardText,
  checkInWindow,
  moneyText,
  monthText,
  namedPlaceText,
  partyText,
  phoneText,
  placeText,
  referenceOf,
} from '@paddlehatch/rules';

import { letterHtml, letterText } from './letter.js';
import { translatorFor } from './translate.js';

/** `compose(t, about, locale)` gives a letter. Its title is the subject unless it has its own. */
const mail = (compose) => (locale, about) => {
  const letter = compose(translatorFor(locale), about, locale);
  const subject = letter.subject ?? letter.title;
  return { subject, text: letterText(letter), html: letterHtml(locale, letter) };
};

const whereAndWhen = (t, booking) => [
  [t('mail.where'), placeText(booking)],
  [t('mail.when'), t('mail.slot', { startAt: booking.startAt, endAt: booking.endAt })],
];

const paymentFacts = (t, payment, locale) => [
  [t('mail.paid'), moneyText(payment, locale)],
  [t('mail.card'), cardText(payment.card)],
  [t('mail.reference'), referenceOf(payment.id)],
];

export const signInMail = mail((t, code) => ({
  subject: t('mail.signIn.subject', { code }),
  title: t('mail.signIn.title'),
  highlight: code,
  paragraphs: [t('mail.signIn.body'), t('mail.signIn.notYou')],
}));

export const receiptMail = mail((t, booking, locale) => ({
  title: t('mail.receipt.title'),
  paragraphs: [t('mail.receipt.body', checkInWindow(booking)), t('mail.receipt.cancelling')],
  facts: [
    ...whereAndWhen(t, booking),
    ...paymentFacts(t, booking.payments[0], locale),
    [t('mail.help'), phoneText(booking.beach.operatorPhone)],
  ],
}));

export const timeAddedMail = mail((t, payment, locale) => ({
  title: t('mail.timeAdded.title', payment),
  paragraphs: [t('mail.timeAdded.body', payment)],
  facts: [
    [t('mail.where'), namedPlaceText(payment)],
    [t('mail.when'), t('mail.slot', payment)],
    ...paymentFacts(t, payment, locale),
  ],
}));

function refundFacts(t, { id, payment }) {
  return [
    [t('mail.where'), namedPlaceText(payment)],
    [
      t('mail.when'),
      payment.startAt ? t('mail.slot', payment) : t('mail.moment', { at: payment.createdAt }),
    ],
    [t('mail.card'), cardText(payment.card)],
    [t('mail.paymentReference'), referenceOf(payment.id)],
    [t('mail.refundReference'), referenceOf(id)],
  ];
}

export const refundMail = mail((t, refund) => ({
  title: t('mail.refund.title', { amount: refund }),
  paragraphs: [t(`mail.refund.reasons.${refund.reason}`), t('mail.refund.body')],
  facts: refundFacts(t, refund),
}));

export const refundRejectedMail = mail((t, refund) => ({
  title: t('mail.refundRejected.title', { amount: refund }),
  paragraphs: [t('mail.refundRejected.body')],
  facts: refundFacts(t, refund),
}));

/** A mail of one paragraph about a booking. `name` is that of its strings. */
export function bookingMail(name) {
  return mail((t, booking) => {
    const values = { ...booking, ...checkInWindow(booking) };
    return {
      title: t(`mail.${name}.title`, { replace: values }),
      paragraphs: [t(`mail.${name}.body`, { replace: values }), booking.endNote].filter(Boolean),
      facts: [
        ...whereAndWhen(t, booking),
        [t('mail.help'), phoneText(booking.beach.operatorPhone)],
      ],
    };
  });
}

export const takingsMail = mail((t, month, locale) => ({
  title: t('mail.takings.title', { month: monthText(month, locale) }),
  paragraphs: [t('mail.takings.body')],
}));

// The same in every language, so that one rule on a phone can ring for it.
const URGENT_MARK = '[URGENT] ';

export const alertMail = mail((t, alert) => {
  const { title, place, advice, lastPosition } = alertText(t, alert);
  const facts = [
    [t('mail.where'), place],
    [t('mail.when'), t('mail.moment', { at: alert.createdAt })],
    [t('mail.renter'), alert.renter?.name],
    [t('mail.phone'), alert.renter?.phone],
    [t('mail.party'), alert.party && partyText(t, alert.party)],
  ];
  const mark = alert.urgent ? URGENT_MARK : '';
  return {
    subject: `${mark}${title}: ${place}`,
    action: alert.bookingId && {
      label: t('pages.openApp'),
      url: `${alert.publicUrl}/operator/rentals/${alert.bookingId}`,
    },
    title,
    paragraphs: [advice, lastPosition].filter(Boolean),
    facts: facts.filter(([, value]) => value),
  };
});
