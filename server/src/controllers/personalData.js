import { DAY } from '@paddlehatch/rules';

import { eraseAlertPositionsOf, purgeAlertPositions } from '../models/alerts.js';
import { deleteHoldsOf } from '../models/bookings.js';
import { openBookingsOf } from '../models/bookingViews.js';
import { lockLockersOfRenter } from '../models/lockers.js';
import { publish } from '../models/notices.js';
import { eraseSamplesOf, purgeSamples } from '../models/positionSamples.js';
import { eraseReportsOf } from '../models/reports.js';
import { purgeSessions, revokeSessionsOf } from '../models/sessions.js';
import { purgeSignInCodes } from '../models/signInCodes.js';
import { eraseUsers, lockUser, markForDeletion } from '../models/users.js';
import { Refusal } from '../utils/Refusal.js';
import { endWithRefund } from './cancelling.js';

// Long enough to notice a lost board.
const ERASE_AFTER = 14 * DAY;
const POSITIONS_KEPT = 30 * DAY;

export async function requestDeletion({ db, clock }, _input, { id: userId }) {
  await db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await lockLockersOfRenter(tx, userId);
    const now = clock.now();

    const bookings = await openBookingsOf(tx, userId);
    if (bookings.some((booking) => booking.state === 'active')) throw new Refusal('board_out');
    for (const booking of bookings) {
      await endWithRefund({ tx, booking, now, actorId: userId }, 'deletion');
    }
    await deleteHoldsOf(tx, userId);

    await markForDeletion(tx, userId, now);
    await revokeSessionsOf(tx, userId);
    await publish(tx, 'revoked', { userId });
  });
}

export async function purgeOldData({ db, clock }) {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const userIds = await eraseUsers(tx, new Date(now - ERASE_AFTER));
    await eraseSamplesOf(tx, userIds);
    await eraseAlertPositionsOf(tx, userIds);
    await eraseReportsOf(tx, userIds);
  });
  await purgeSamples(db, new Date(now - POSITIONS_KEPT));
  await purgeAlertPositions(db, new Date(now - POSITIONS_KEPT));
  await purgeSignInCodes(db, now);
  await purgeSessions(db, now);
}
