import { SECOND } from '@paddlehatch/rules';

/** The server's time in milliseconds, however wrong the phone's own clock is. */
export function createServerClock({ storage, system }) {
  let ahead = 0;
  const loaded = storage.read('serverAhead').then((saved) => (ahead = saved ?? 0));

  return {
    loaded,
    now: () => system.now() + ahead,
    fromPhone: (time) => time + ahead,
    toPhone: (time) => time - ahead,

    /** The server read its clock between `sentAt` and now. A slow reply thus corrects nothing. */
    async correct(serverTime, sentAt) {
      const nearest = Math.min(Math.max(ahead, serverTime - system.now()), serverTime - sentAt);
      if (Math.abs(nearest - ahead) < SECOND) return;
      ahead = nearest;
      await storage.write('serverAhead', ahead);
    },
  };
}
