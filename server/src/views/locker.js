import { beachTime } from '../utils/beachTime.js';
import { beachView } from './beach.js';

function stateOf({ inService, boardOut }) {
  if (!inService) return 'out_of_service';
  return boardOut ? 'in_use' : 'available';
}

/**
 * What anyone may know, which leaves out whether the door stands open.
 *
 * @returns {import('@paddlehatch/rules/src/types.js').Locker}
 */
export function lockerView(row) {
  return {
    id: row.id,
    beachId: row.beachId,
    name: row.name,
    spot: row.spot,
    code: row.code,
    lat: row.lat,
    lon: row.lon,
    state: stateOf(row),
    online: row.onlineSince !== null,
    lastSeenAt: row.lastSeenAt,
    unansweredAt: row.unansweredAt,
  };
}

export function operatorLockerView(row) {
  return {
    ...lockerView(row),
    doorClosed: row.doorClosed,
    withdrawn: row.withdrawn,
    retired: row.retired,
    version: row.version,
    unsafeSettings: row.unsafeSettings,
    lastSeenAt: beachTime(row.lastSeenAt, row.beach.timeZone),
    beach: beachView(row.beach),
  };
}
