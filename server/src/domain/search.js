import { listBookingIdsOfUsers } from '../models/bookingLists.js';
import { searchUserIds } from '../models/users.js';

function containing(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The bookings of the people whose email or phone holds what the operator typed. */
export async function searchBookingIds(db, { search, limit, offset }) {
  const isNumber = /^[\d\s+().-]+$/.test(search);
  // Stored numbers have neither the 00 of a foreign call nor the 0 of a national one.
  const digits = search.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');

  const userIds = await searchUserIds(db, {
    emailPattern: containing(search.toLowerCase()),
    phonePattern: isNumber && digits ? containing(digits) : null,
  });
  return listBookingIdsOfUsers(db, { userIds, limit, offset });
}
