import { alertById } from '../models/alerts.js';
import { beachById } from '../models/beaches.js';
import { operatorIds } from '../models/users.js';
import { mapBeach, mapLockers } from './map.js';

/** Decides which phones hear of what. Renters hear of the map and of their own bookings only. */
export function createAnnouncer({ db, clock, hub, cache, logger, timeouts }) {
  const changedLockerIds = new Set();
  let gatherTimer = null;

  // The role is read for each send, so a demoted operator hears nothing more.
  async function tellOperators(target, payload) {
    hub.sendTo(await operatorIds(db), target, payload);
  }

  async function announceGathered() {
    const ids = [...changedLockerIds];
    changedLockerIds.clear();
    gatherTimer = null;
    try {
      if (ids.length > 0) hub.sendToAll('lockers', await mapLockers(db, clock.now(), ids));
      await tellOperators('operations', {});
    } catch (err) {
      logger.warn({ err }, 'changes not announced');
    }
  }

  return {
    async changed({ beachId, lockerId, bookingId, userId }) {
      cache.clear();
      if (lockerId) changedLockerIds.add(lockerId);
      gatherTimer ??= setTimeout(announceGathered, timeouts.gatherChangesMs);

      if (userId) hub.sendTo([userId], 'booking', { id: bookingId });
      if (beachId) hub.sendToAll('beach', mapBeach(await beachById(db, beachId), clock.now()));
    },
    async alert({ alertId }) {
      cache.clear();
      await tellOperators('alert', await alertById(db, alertId));
    },
    stop: () => clearTimeout(gatherTimer),
  };
}
