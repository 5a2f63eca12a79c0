import { listBookingIdsOfUsers } from '../models/bookingLists.js';
import { searchPaidBookingIds } from '../models/payments.js';
import { searchUserIds } from '../models/users.js';

function containing(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The ids that begin with this reference. It may also be typed as the whole id. */
function idRangeOf(search) {
  const reference = /^([\da-f]{8})(-[\da-f-]+)?$/i.exec(search)?.[1];
  if (!reference) return {};
  return { firstId: reference.padEnd(32, '0'), lastId: reference.padEnd(32, 'f') };
}

/** Finds bookings by their renter's name, email or phone, a reference or a card's last four. */
export async function searchBookingIds(db, { search, limit, offset }) {
  const isNumber = /^[\d\s+().-]+$/.test(search);
  // Stored numbers have neither the 00 of a foreign call nor the 0 of a national one.
  const digits = search.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');

  const userIds = await searchUserIds(db, {
    textPattern: containing(search.toLowerCase()),
    phonePattern: isNumber && digits ? containing(digits) : null,
  });
  const last4 = /^\W*(\d{4})$/.exec(search)?.[1];
  const bookingIds = await searchPaidBookingIds(db, { last4, ...idRangeOf(search) });
  return listBookingIdsOfUsers(db, { userIds, bookingIds, limit, offset });
}
