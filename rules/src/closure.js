// A closure is `{from, until, reason}`, in the beach's own dates.
import { calendarDateOf } from './time.js';

/** The slot's times are in the beach's offset. */
export function isClosedFor({ closure }, { startAt, endAt }) {
  if (!closure) return false;
  return (
    calendarDateOf(startAt) <= closure.until && endAt.slice(0, 19) > `${closure.from}T00:00:00`
  );
}

export function closureRefusal({ closure }) {
  return { code: 'beach_closed', values: closure };
}
