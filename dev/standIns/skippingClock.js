/** A clock that runs like any other, and can also jump ahead. */
export function createSkippingClock(startAt = Date.now()) {
  let ahead = new Date(startAt) - Date.now();
  return {
    now: () => new Date(Date.now() + ahead),
    skip(milliseconds) {
      ahead += milliseconds;
    },
  };
}
