/** How long the server waits in real time. Tests hand in shorter ones. */
export const DEFAULT_TIMEOUTS = {
  // For a relay to answer.
  relayAnswerMs: 5000,
  // At most, for the door to open after an unlock.
  doorOpensMs: 5000,
  // For a shut door to stay shut, so that a bouncing contact ends nothing.
  doorSettlesMs: 1000,
  // For more changes to send to phones in one live event.
  gatherChangesMs: 250,
  // For more positions, before operators' screens are told to refetch.
  gatherMovementsMs: 2000,
  // Before listening to the database again after losing it.
  listenAgainMs: 500,
  // For a lock, before a transaction gives its connection back and pauses for as long.
  lockWaitMs: 250,
  // For one statement.
  statementMs: 30_000,
  // Before PostgreSQL ends a transaction whose process has gone silent, which frees its locks.
  idleTransactionMs: 10_000,
};
