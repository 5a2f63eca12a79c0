import { beachTime } from '../utils/beachTime.js';
import { renterView } from './user.js';

export function reportView(row) {
  return {
    id: row.id,
    bookingId: row.bookingId,
    lockerId: row.lockerId,
    userId: row.userId,
    category: row.category,
    items: row.items,
    missing: row.missing,
    safeToUse: row.safeToUse,
    text: row.text,
    cause: row.cause,
    status: row.status,
    createdAt: row.createdAt,
    photoUrl: row.hasPhoto ? `/api/reports/${row.id}/photo` : null,
  };
}

export function operatorReportView(row) {
  const { previousRental, timeZone } = row;
  return {
    ...reportView(row),
    createdAt: beachTime(row.createdAt, timeZone),
    note: row.note,
    lockerName: row.lockerName,
    beachName: row.beachName,
    renter: renterView(row.renter),
    previousRental: previousRental && {
      id: previousRental.id,
      closedAt: beachTime(previousRental.closedAt, timeZone),
      renter: renterView(previousRental.renter),
    },
  };
}
