import { MAX_POSITIONS_PER_UPLOAD } from '@paddlehatch/rules';

import { createSavedState } from './savedState';

export function toPosition({ lat, lon, accuracyM, at }) {
  return { lat, lon, accuracyM, at: new Date(at).toISOString() };
}

/** Positions wait here, through restarts, until the server has them. */
export function createPositionQueue({ storage, api, readStatus, onReply }) {
  const queue = createSavedState({ storage, key: 'positions', initial: { waiting: [] } });
  let uploading = null;

  async function send(bookingId, positions) {
    return api.bookings.sendPositions(bookingId, { ...(await readStatus()), positions });
  }

  /** A red flag must get through even when there is no position to send. */
  async function askForNews(bookingId) {
    const reply = await send(bookingId, []).catch(() => null);
    if (reply) await onReply(bookingId, reply);
  }

  async function sendBatch() {
    const { waiting } = queue.get();
    const { bookingId } = waiting[0];
    const batch = waiting
      .filter((entry) => entry.bookingId === bookingId)
      .slice(0, MAX_POSITIONS_PER_UPLOAD);
    const positions = batch.map((entry) => entry.position);

    const reply = await send(bookingId, positions).catch((error) => {
      // What the server will never take must not block what is behind it.
      if (!error.isFinal) throw error;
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
    askForNews,
    clear: () => queue.change({ waiting: [] }),
  };
}
