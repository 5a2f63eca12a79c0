// Bookings as an operator works with them.
import { TZDate } from '@date-fns/tz';
import { activeRefusal } from '@paddlehatch/rules';
import { startOfDay } from 'date-fns/startOfDay';

import { countOpenAlerts } from '../models/alerts.js';
import { beachTimeZones } from '../models/beaches.js';
import { countAfloat } from '../models/bookings.js';
import { pageOfRentalsAfloat, pageOfRentalsFound, rentalById } from '../models/bookingViews.js';
import { eventsOfBooking } from '../models/events.js';
import { countLockers } from '../models/lockers.js';
import { takingsSince } from '../models/payments.js';
import { countOpenReports } from '../models/reports.js';
import { paged } from '../utils/paging.js';
import { enforce, orNotFound } from '../utils/Refusal.js';
import { withBooking } from './bookings.js';
import { endBooking } from './transitions.js';

export function showToday({ db, cache }) {
  return cache.remember('today', (now) => countToday(db, now));
}

async function countToday(db, now) {
  const timeZones = await beachTimeZones(db);
  const midnights = timeZones.map((zone) => new Date(+startOfDay(new TZDate(now, zone))));
  const [afloat, lockers, openReports, openAlerts, takings] = await Promise.all([
    countAfloat(db),
    countLockers(db),
    countOpenReports(db),
    countOpenAlerts(db),
    takingsSince(db, timeZones, midnights),
  ]);
  return { afloat, lockers, openReports, openAlerts, takings };
}

/** With no search, those who are on the water. */
export async function listRentals({ db }, { search, beachId, page }) {
  const rentals = search
    ? await pageOfRentalsFound(db, { ...searchedParts(search), page })
    : await pageOfRentalsAfloat(db, { beachId, page });
  return paged('rentals', rentals, page);
}

function searchedParts(search) {
  const isNumber = /^[\d\s+().-]+$/.test(search);
  // Stored numbers have neither the 00 of a foreign call nor the 0 of a national one.
  const digits = search.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
  return { emailPart: search.toLowerCase(), phonePart: isNumber && digits ? digits : null };
}

export async function inspectRental({ db }, { id }) {
  const rental = orNotFound(await rentalById(db, id));
  return { ...rental, events: await eventsOfBooking(db, id, rental.beach.timeZone) };
}

export async function closeRental(context, { id }, caller) {
  await withBooking(context, { id, actorId: caller.id }, async (step) => {
    if (step.booking.state === 'returned') return;
    enforce(activeRefusal(step.booking));
    await endBooking(step, { state: 'returned', reason: 'operator' });
  });
  return inspectRental(context, { id });
}
