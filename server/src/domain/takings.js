import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { listTimeZones } from '../models/beaches.js';
import { listMovements, sumMovementsByDayAndBeach } from '../models/takings.js';
import { dateSpans } from '../utils/beachTime.js';

function datesOf(month) {
  const length = getDaysInMonth(parseISO(month));
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}

function groupsBy(field, rows) {
  const groups = new Map(rows.map((row) => [row[field], []]));
  for (const row of rows) groups.get(row[field]).push(row);
  return groups;
}

function totalOf(rows = []) {
  const sum = (field) => rows.reduce((total, row) => total + row[field], 0);
  return { amountCents: sum('amountCents'), paidCents: sum('paidCents'), rentals: sum('rentals') };
}

/** For each currency: the month's total, each day's and each beach's. All are less refunds. */
export async function loadTakings(db, month) {
  const spans = dateSpans({ dates: datesOf(month), timeZones: await listTimeZones(db) });
  const sums = await sumMovementsByDayAndBeach(db, spans);
  return [...groupsBy('currency', sums)].map(([currency, rows]) => {
    const byDate = groupsBy('date', rows);
    const days = datesOf(month).map((date) => ({ date, ...totalOf(byDate.get(date)) }));
    const beaches = [...groupsBy('beachId', rows)].map(([id, own]) => ({
      id,
      name: own[0].beachName,
      ...totalOf(own),
    }));
    beaches.sort((one, other) => other.amountCents - one.amountCents);
    return { currency, ...totalOf(rows), days, beaches };
  });
}

export async function* movementsOfEachDay(db, month) {
  const timeZones = await listTimeZones(db);
  for (const date of datesOf(month)) {
    yield listMovements(db, dateSpans({ dates: [date], timeZones }));
  }
}
