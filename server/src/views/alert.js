import { beachTime } from '../utils/beachTime.js';
import { positionView } from './position.js';
import { renterView } from './user.js';

export function alertView(row, { urgent }) {
  const { booking } = row;
  const isAfloat = booking?.state === 'active' || row.kind === 'help_asked';
  const position = isAfloat ? positionView(row.fix, row.timeZone) : null;
  return {
    id: row.id,
    kind: row.kind,
    urgent,
    beachId: row.beachId,
    lockerId: row.lockerId,
    bookingId: row.bookingId,
    reportId: row.reportId,
    reportText: row.reportText,
    refundId: row.refundId,
    position,
    party: booking && { adults: booking.adults, children: booking.children },
    details: position ? { ...row.details, position } : row.details,
    acknowledgedAt: beachTime(row.acknowledgedAt, row.timeZone),
    clearedAt: beachTime(row.clearedAt, row.timeZone),
    createdAt: beachTime(row.createdAt, row.timeZone),
    beachName: row.beachName,
    lockerName: row.lockerName,
    renter: row.renter && renterView(row.renter),
  };
}
