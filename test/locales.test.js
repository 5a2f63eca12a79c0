import appEn from '../app/src/locales/en.json';
import appEs from '../app/src/locales/es.json';
import { FLAGS, KIT_ITEMS, REPORT_CATEGORIES } from '../rules/src/index.js';
import { en as sharedEn } from '../rules/src/locales/en.js';
import { es as sharedEs } from '../rules/src/locales/es.js';
import { ALERT_KINDS } from '../server/src/domain/alerts/kinds.js';
import { ENDINGS } from '../server/src/domain/booking/lifecycle.js';
import { en as serverEn } from '../server/src/locales/en.js';
import { es as serverEs } from '../server/src/locales/es.js';
import { mentions } from './support/mentions.js';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const keysAndBlanks = (strings) =>
  flatten(strings).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);
const keysOf = (strings) =>
  flatten({ ...sharedEn, ...strings }).map(([key]) => key.replace(/_(one|other)$/, ''));

test.each([
  ['the app', appEn, appEs],
  ['refusals and alerts', sharedEn, sharedEs],
  ['mail and pages', serverEn, serverEs],
])('English and Spanish have the same keys and blanks for %s', (_name, en, es) => {
  expect(keysAndBlanks(es)).toEqual(keysAndBlanks(en));
});

describe.each([
  ['app/src', keysOf(appEn)],
  ['server/src', keysOf(serverEn)],
])('in %s', (folder, keys) => {
  test('every key that is written out exists', () => {
    const named = mentions(folder, /(?<=\bt\(\s*')[\w.]+/g);
    expect(named.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('every computed key matches some string', () => {
    const templates = mentions(folder, /(?<=\bt\(\s*`)[^`]+/g);
    const patternOf = (template) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '[\\w.]+')}$`);
    expect(
      templates.filter((template) => !keys.some((key) => patternOf(template).test(key))),
    ).toEqual([]);
  });
});

const eventKinds = mentions(
  'server/src',
  /(?<=record\w+Event\(\w+, ')\w+|(?<=recordAndPublish\(\w+, \{[^}]*?kind: ')\w+/g,
);

// The app's tests also fail on any key that a screen computes and does not find.
test.each([
  ['alerts.%.title', Object.keys(ALERT_KINDS)],
  ['alerts.%.advice', Object.keys(ALERT_KINDS)],
  ['history.kinds.%', eventKinds],
  ['history.reasons.%', Object.keys(ENDINGS)],
  // Nobody is left to read why a deleted account's booking ended.
  ['booking.endings.%', Object.keys(ENDINGS).filter((reason) => reason !== 'deletion')],
  ['flags.%', FLAGS],
  ['kit.%.name', KIT_ITEMS],
  ['report.categories.%', REPORT_CATEGORIES],
])('%s exists for every value that the server sends', (template, values) => {
  const keys = keysOf(appEn);
  expect(values.filter((value) => !keys.includes(template.replace('%', value)))).toEqual([]);
});

test('every refusal that the server can give is worded', () => {
  const codes = ['server/src', 'rules/src'].flatMap((folder) =>
    mentions(folder, /(?<=Refusal\('|\{ code: '(?!custom))\w+/g),
  );
  expect(codes.filter((code) => !sharedEn.refusals[code])).toEqual([]);
});

test('a refund’s mail can say why any reservation was refunded', () => {
  const reasons = Object.keys(ENDINGS).filter((reason) => ENDINGS[reason].to.includes('cancel'));
  expect(reasons.filter((reason) => !serverEn.mail.refund.reasons[reason])).toEqual([]);
});
