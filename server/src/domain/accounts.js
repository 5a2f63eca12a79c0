import { chooseLocale } from '@paddlehatch/rules';

import { listOpenBookingIdsOfUser } from '../models/bookingLists.js';
import { lockLockersOfUser } from '../models/lockerLocks.js';
import { publishMessage } from '../models/messages.js';
import { deleteSavedCardsOf } from '../models/savedCards.js';
import { revokeSessionsOf } from '../models/sessions.js';
import {
  findOrInsertUser,
  findUser,
  lockOperators,
  lockUser,
  markForDeletion,
  updateRole,
} from '../models/users.js';
import { orNotFound, Refusal } from '../utils/Refusal.js';
import { userView } from '../views/user.js';
import { endForDeletion } from './booking/ending.js';
import { releaseHoldsOfUser } from './booking/lifecycle.js';
import { lockBooking } from './booking/withBooking.js';

export async function grantOperatorRole(db, email) {
  await findOrInsertUser(db, { email, language: chooseLocale([]) });
  await updateRole(db, { email, role: 'operator' });
}

export async function revokeOperatorRole(db, email) {
  const { id: userId } = orNotFound(await updateRole(db, { email, role: 'renter' }));
  // Their phone reconnects, reads its new role and drops what it had loaded.
  await publishMessage(db, 'revoked', { userId });
}

export async function loadUser(db, userId) {
  return userView(await findUser(db, userId));
}

export async function requireRegistered(db, userId) {
  const { registered } = await loadUser(db, userId);
  if (!registered) throw new Refusal('not_registered');
}

/** Taken before any locker's lock. */
export async function lockRenter(tx, userId) {
  const row = await lockUser(tx, userId);
  if (!row) throw new Refusal('signed_out');
  return userView(row);
}

/** Ends what is booked and signs out everywhere. A job erases the personal data later. */
export async function closeAccount(tx, { userId, isOperator, clock }) {
  if (isOperator && (await lockOperators(tx)).every((id) => id === userId)) {
    throw new Refusal('last_operator');
  }
  await lockUser(tx, userId);
  await lockLockersOfUser(tx, userId);

  for (const bookingId of await listOpenBookingIdsOfUser(tx, userId)) {
    const scope = await lockBooking(tx, { bookingId, actorId: userId, clock });
    if (scope.booking.state === 'active') throw new Refusal('board_out');
    await endForDeletion(scope);
  }
  await releaseHoldsOfUser(tx, userId);

  await markForDeletion(tx, { userId, now: clock.now() });
  await deleteSavedCardsOf(tx, { userId, now: clock.now() });
  await revokeSessionsOf(tx, userId);
  await publishMessage(tx, 'revoked', { userId });
}
