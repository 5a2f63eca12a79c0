/** A clock that moves only when it is told to. Tests use it. */
export function createStillClock(startAt) {
  let time = new Date(startAt).getTime();
  return {
    now: () => new Date(time),
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}

/** A clock that runs like any other, and can also jump ahead. */
export function createRunningClock(startAt = Date.now()) {
  let aheadMs = new Date(startAt) - Date.now();
  return {
    now: () => new Date(Date.now() + aheadMs),
    advance(milliseconds) {
      aheadMs += milliseconds;
    },
  };
}
