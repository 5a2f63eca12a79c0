import { travelledMetres } from '@paddlehatch/rules';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isAfter } from 'date-fns/isAfter';
import { subDays } from 'date-fns/subDays';

import { listBreaks } from '../models/breaks.js';
import { positionView } from '../views/position.js';
import { loadTrack } from './positions.js';

export const POSITIONS_KEPT_DAYS = 30;

/** The time out leaves out breaks. */
export async function loadTrip(db, { booking, now }) {
  const startedAt = booking.checkedInAt ?? now;
  const endedAt = booking.checkedInAt ? (booking.closedAt ?? now) : now;

  let secondsOut = differenceInSeconds(endedAt, startedAt);
  for (const pause of await listBreaks(db, booking.id)) {
    secondsOut -= differenceInSeconds(pause.endedAt ?? endedAt, pause.startedAt);
  }

  const isKept = isAfter(startedAt, subDays(now, POSITIONS_KEPT_DAYS));
  const track = isKept ? await loadTrack(db, booking) : [];
  return {
    minutesOut: Math.round(secondsOut / 60),
    travelledM: travelledMetres(track),
    farthestM: track.reduce((farthest, { distanceM }) => Math.max(farthest, distanceM), 0),
    track: track.map((position) => positionView(position, booking.beach.timeZone)),
  };
}
