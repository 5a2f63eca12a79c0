import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en as sharedEn } from '../../rules/src/locales/en';
import { es as sharedEs } from '../../rules/src/locales/es';
import { en as serverEn } from '../../server/src/locales/en';
import { es as serverEs } from '../../server/src/locales/es';
import appEn from '../src/locales/en.json';
import appEs from '../src/locales/es.json';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const keysAndBlanks = (strings) =>
  flatten(strings).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);

function mentions(folder, pattern) {
  const root = path.join(__dirname, '../..', folder);
  return readdirSync(root, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => readFileSync(path.join(root, file), 'utf8').match(pattern) ?? []);
}

test.each([
  ['the app', appEn, appEs],
  ['refusals and alerts', sharedEn, sharedEs],
  ['mail and pages', serverEn, serverEs],
])('English and Spanish have the same keys and blanks for %s', (_name, en, es) => {
  expect(keysAndBlanks(es)).toEqual(keysAndBlanks(en));
});

test('every string that the app names exists', () => {
  const keys = flatten({ ...sharedEn, ...appEn }).map(([key]) => key.replace(/_(one|other)$/, ''));
  const named = mentions('app/src', /(?<=\bt\(')[\w.]+/g);
  expect(named.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every refusal that the server can give is worded', () => {
  const codes = ['server/src', 'rules/src'].flatMap((folder) =>
    mentions(folder, /(?<=Refusal\('|\{ code: '(?!custom))\w+/g),
  );
  expect(codes.filter((code) => !sharedEn.refusals[code])).toEqual([]);
});
