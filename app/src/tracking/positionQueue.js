import { MAX_POSITIONS_PER_UPLOAD } from '@paddlehatch/rules';

import { createSavedState } from './savedState';

export function toPosition({ lat, lon, accuracyM, at }) {
  return { lat, lon, accuracyM, at: new Date(at).toISOString() };
}

/** Positions wait here, through restarts, until the server has them. */
export function createPositionQueue({ storage, api, onReply }) {
  const queue = createSavedState({ storage, key: 'positions', initial: { waiting: [] } });
  let uploading = null;

  async function sendBatch() {
    const { waiting } = queue.get();
    const { bookingId } = waiting[0];
    const batch = waiting
      .filter((entry) => entry.bookingId === bookingId)
      .slice(0, MAX_POSITIONS_PER_UPLOAD);
    const positions = batch.map((entry) => entry.position);

    const reply = await api.bookings.sendPositions(bookingId, positions).catch((error) => {
      // What the server will never take must not block what is behind it.
      if (!error.isRefusal || error.code === 'signed_out') throw error;
    });
    await queue.change({ waiting: queue.get().waiting.filter((entry) => !batch.includes(entry)) });
    if (reply) await onReply(bookingId, reply);
  }

  async function sendAll() {
    await queue.loaded;
    try {
      while (queue.get().waiting.length > 0) await sendBatch();
    } catch {
      // They stay in the queue, and the next fix tries again.
    }
  }

  return {
    loaded: queue.loaded,
    add: (bookingId, fix) =>
      queue.change({ waiting: [...queue.get().waiting, { bookingId, position: toPosition(fix) }] }),
    upload: () => (uploading ??= sendAll().finally(() => (uploading = null))),
    clear: () => queue.change({ waiting: [] }),
  };
}
