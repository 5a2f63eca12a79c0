/** How long the server waits in real time. Tests hand in shorter ones. */
export const DEFAULT_TIMEOUTS = {
  // For a relay to answer an unlock, and for the door to open after it.
  unlockMs: 5000,
  // For more changes to send to phones in one live event.
  gatherChangesMs: 250,
  // Before listening to the database again after losing it.
  listenAgainMs: 500,
};
