import { Refusal } from '../utils/Refusal.js';

// Catches swapped or mistyped coordinates, which would keep every renter "too far" to open.
export const MAX_LOCKER_FROM_BEACH_M = 50_000;

/** Refuses changes that were made to an older `version`, unless they would change nothing. */
export function requireCurrentVersion(record, { version, ...changes }) {
  if (version === undefined || version === record.version) return;
  const isRepeat = Object.entries(changes).every(([field, value]) => record[field] === value);
  if (!isRepeat) throw new Refusal('edited_meanwhile');
}
