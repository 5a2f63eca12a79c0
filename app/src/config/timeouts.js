/** How long the app waits in real time. Tests hand in shorter ones. */
export const DEFAULT_TIMEOUTS = {
  requestMs: 15_000,
  // Between two looks at the clock, for countdowns.
  tickMs: 1000,
  // Between two fetches of bookings or of the operator's lists, while there are no live events.
  pollMs: 3000,
  // Between two questions about a payment that is not settled.
  paymentPollMs: 1500,
};
