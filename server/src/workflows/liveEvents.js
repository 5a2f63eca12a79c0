import { loadAlert } from '../domain/alerts/handling.js';
import { loadMapLockers, toMapBeach } from '../domain/map.js';
import { findBeach } from '../models/beaches.js';
import { findBookings } from '../models/bookings.js';
import { publishMessage } from '../models/messages.js';
import { listOperatorIds } from '../models/users.js';
import { bookingView } from '../views/booking.js';

/**
 * Turns the server processes' messages into live events. Renters hear of the map and of their own
 * bookings only.
 */
export function startLiveEvents({ db, clock, hub, cache, mapCache, listener, logger, timeouts }) {
  const changedLockerIds = new Set();
  const changedBookingIds = new Set();
  let gatherTimer = null;
  let movementTimer = null;

  // The role is read for each send, so a demoted operator hears nothing more.
  async function sendToOperators(event, payload) {
    hub.sendTo(await listOperatorIds(db), event, payload);
  }

  async function sendGatheredChanges() {
    const lockerIds = [...changedLockerIds];
    const bookingIds = [...changedBookingIds];
    changedLockerIds.clear();
    changedBookingIds.clear();
    gatherTimer = null;
    try {
      if (bookingIds.length > 0) {
        for (const row of await findBookings(db, bookingIds)) {
          hub.sendTo([row.userId], 'booking', bookingView(row));
        }
      }
      if (lockerIds.length > 0) {
        hub.sendToAll('lockers', await loadMapLockers(db, { lockerIds, now: clock.now() }));
      }
      await sendToOperators('operations', {});
    } catch (err) {
      logger.warn({ err }, 'changes not announced');
    }
  }

  listener.on('changed', async ({ beachId, lockerId, bookingId, userId }) => {
    cache.clear();
    mapCache.noteChange({ lockerId, beachId });
    if (lockerId) changedLockerIds.add(lockerId);
    if (bookingId && hub.isConnected(userId)) changedBookingIds.add(bookingId);
    gatherTimer ??= setTimeout(sendGatheredChanges, timeouts.gatherChangesMs);

    if (beachId) hub.sendToAll('beach', toMapBeach(await findBeach(db, beachId), clock.now()));
  });

  listener.on('alert', async ({ alertId }) => {
    cache.clear();
    await sendToOperators('alert', await loadAlert(db, alertId));
  });

  listener.on('revoked', ({ userId }) => hub.hangUpOn((session) => session.userId === userId));
  // Messages were lost meanwhile. Phones refetch when they reconnect.
  listener.on('resumed', () => {
    mapCache.forget();
    hub.hangUpOn(() => true);
  });

  listener.on('moved', () => sendToOperators('operations', {}));

  function publishMovement() {
    movementTimer = null;
    publishMessage(db, 'moved').catch((err) => logger.warn({ err }, 'movement not announced'));
  }

  return {
    /** Uploads are too many to announce one by one. */
    announceMovement() {
      movementTimer ??= setTimeout(publishMovement, timeouts.gatherMovementsMs);
    },
    stop() {
      clearTimeout(gatherTimer);
      clearTimeout(movementTimer);
    },
  };
}
