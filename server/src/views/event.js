import { beachTime } from '../utils/beachTime.js';

export function eventViews(rows, timeZone) {
  return rows.map(({ id, kind, at, details, actorId, actorName }) => ({
    id,
    kind,
    at: beachTime(at, timeZone),
    details,
    actorId,
    actorName,
  }));
}
