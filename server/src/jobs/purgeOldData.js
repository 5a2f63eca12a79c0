import { subDays } from 'date-fns/subDays';

import { POSITIONS_KEPT_DAYS } from '../domain/trip.js';
import { purgeAbandonedRequests } from '../models/abandonedRequests.js';
import { purgeOutages } from '../models/outages.js';
import { eraseSamplesOf, purgeSamples } from '../models/positionSamples.js';
import { eraseReportsOf } from '../models/reports.js';
import { purgeSessions } from '../models/sessions.js';
import { purgeSignInCodes } from '../models/signInCodes.js';
import { eraseUsers } from '../models/users.js';
import { eraseWatchesOf, purgeWatches } from '../models/watches.js';

// Long enough to notice a lost board.
const ERASE_AFTER_DAYS = 14;
const UNREGISTERED_KEPT_DAYS = 30;

export async function purgeOldData({ db, clock }) {
  const now = clock.now();

  await db.transaction(async (tx) => {
    const userIds = await eraseUsers(tx, {
      deletedBy: subDays(now, ERASE_AFTER_DAYS),
      unregisteredSince: subDays(now, UNREGISTERED_KEPT_DAYS),
      now,
    });
    if (userIds.length === 0) return;
    await eraseSamplesOf(tx, userIds);
    await eraseWatchesOf(tx, userIds);
    await eraseReportsOf(tx, userIds);
  });

  await purgeSamples(db, subDays(now, POSITIONS_KEPT_DAYS));
  await purgeWatches(db, subDays(now, POSITIONS_KEPT_DAYS));
  await purgeOutages(db, subDays(now, 1));
  await purgeAbandonedRequests(db, subDays(now, 1));
  await purgeSignInCodes(db, now);
  await purgeSessions(db, now);
}
