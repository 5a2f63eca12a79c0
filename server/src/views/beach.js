import { isToday } from '@paddlehatch/rules';

import { beachTime } from '../utils/beachTime.js';

/** @returns {import('@paddlehatch/rules/src/types.js').Beach} */
export function beachView(row) {
  return {
    id: row.id,
    name: row.name,
    lat: row.lat,
    lon: row.lon,
    timeZone: row.timeZone,
    currency: row.currency,
    hourlyRateCents: row.hourlyRateCents,
    opensAt: row.opensAt,
    closesAt: row.closesAt,
    maxDistanceM: row.maxDistanceM,
    operatorPhone: row.operatorPhone,
    emergencyPhone: row.emergencyPhone,
    notes: row.notes,
    flag: row.flag,
    flagUpdatedAt: beachTime(row.flagUpdatedAt, row.timeZone),
    flagSince: beachTime(row.flagSince, row.timeZone),
    windKn: row.windKn,
    gustsKn: row.gustsKn,
    windUpdatedAt: beachTime(row.windUpdatedAt, row.timeZone),
    offshore: row.offshore,
    closure: row.closure,
    version: row.version,
  };
}

export function operatorBeachView(row, now) {
  const today = row.reservedStarts.filter((startAt) =>
    isToday(beachTime(startAt, row.timeZone), now),
  );
  return { ...beachView(row), afloat: row.afloat, bookedToday: today.length };
}
