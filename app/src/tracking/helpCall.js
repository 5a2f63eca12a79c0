import { toPosition } from './positionQueue';
import { createSavedState } from './savedState';

/** Holds "I can't get back", or "I'm safe now", through restarts until the server has it. */
export function createHelpCall({ device, api, rental, onBooking }) {
  const state = createSavedState({
    storage: device.storage,
    key: 'help',
    initial: { unsent: null },
  });
  let sending = null;

  async function sendAll() {
    await state.loaded;
    while (state.get().unsent) {
      const { unsent } = state.get();
      try {
        const { bookingId, request } = unsent;
        await onBooking(
          await (request
            ? api.bookings.askForHelp(bookingId, request)
            : api.bookings.saySafe(bookingId)),
        );
      } catch (error) {
        if (!error.isFinal) return;
      }
      if (state.get().unsent === unsent) await state.change({ unsent: null });
    }
  }

  const send = () => (sending ??= sendAll().finally(() => (sending = null)));

  async function queue(request) {
    await state.change({ unsent: { bookingId: rental.get().booking.id, request } });
    await send();
  }

  function ask() {
    const { fix } = rental.get().range;
    return queue({ requestId: device.system.newId(), position: fix && toPosition(fix) });
  }

  return {
    store: state.store,
    ask,
    saySafe: () => queue(null),
    send,
    clear: () => state.change({ unsent: null }),
  };
}

/** What is known of the renter's call for help: 'unsent', 'sent', 'seen', 'ending' or null. */
export function helpStatus({ booking, unsent }) {
  if (unsent?.bookingId === booking.id) return unsent.request ? 'unsent' : 'ending';
  if (!booking.help) return null;
  return booking.help.seenAt ? 'seen' : 'sent';
}
