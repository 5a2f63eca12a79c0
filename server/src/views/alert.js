import { beachTime } from '../utils/beachTime.js';
import { renterView } from './user.js';

export function alertView(row, { urgent }) {
  return {
    id: row.id,
    kind: row.kind,
    urgent,
    beachId: row.beachId,
    lockerId: row.lockerId,
    bookingId: row.bookingId,
    details: row.details,
    createdAt: beachTime(row.createdAt, row.timeZone),
    beachName: row.beachName,
    lockerName: row.lockerName,
    renter: row.renter && renterView(row.renter),
  };
}
