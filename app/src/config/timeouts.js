/** How long the app waits in real time. Tests hand in shorter ones. */
export const DEFAULT_TIMEOUTS = {
  requestMs: 15_000,
  // For live events at the start, before the first fetches go ahead without them.
  firstConnectionMs: 2000,
  // For the upload, at the end of each run of the background task.
  backgroundUploadMs: 2000,
  // For a precise fix, before opening a locker.
  fixMs: 10_000,
  // Two taps in one place within this count as one.
  doubleTapMs: 500,
  // For typing to pause, before a draft is saved or a search is sent.
  typingPauseMs: 300,
  // Between two looks at the clock, for countdowns.
  tickMs: 1000,
  // Between two fetches of bookings or of the operator's lists, while there are no live events.
  pollMs: 3000,
  // Between two fetches of what changes with the time of day alone.
  slowPollMs: 60_000,
  // Between two questions about a payment that is not settled.
  paymentPollMs: 1500,
};
