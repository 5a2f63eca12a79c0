import { TZDate } from '@date-fns/tz';
import { rentNowRefusal } from '@paddlehatch/rules';
import { startOfDay } from 'date-fns/startOfDay';

import { countOpenAlerts } from '../models/alerts.js';
import { countAfloat } from '../models/bookings.js';
import { sumTakingsSince } from '../models/payments.js';
import { countOpenReports } from '../models/reports.js';
import { URGENT_KINDS } from './alerts/kinds.js';

/** The figures at the top of the operator's tab. */
export async function loadToday(db, { map, now }) {
  const { beaches, lockers } = map;
  const beachesById = new Map(beaches.map((beach) => [beach.id, beach]));
  const free = lockers.filter(
    (locker) => !rentNowRefusal({ locker, beach: beachesById.get(locker.beachId) }, now),
  );

  const timeZones = [...new Set(beaches.map((beach) => beach.timeZone))];
  const midnights = timeZones.map((zone) => startOfDay(new TZDate(now, zone)).toISOString());

  const afloat = await countAfloat(db);
  const alerts = await countOpenAlerts(db, URGENT_KINDS);

  return {
    afloat: afloat.boards,
    people: afloat.people,
    lockers: { free: free.length, total: lockers.length },
    openReports: await countOpenReports(db),
    openAlerts: alerts.total,
    urgentAlerts: alerts.urgent,
    takings: await sumTakingsSince(db, { timeZones, midnights }),
  };
}
