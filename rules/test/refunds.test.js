import { refundOnEnding } from '../src/index.js';

const NEVER_OPENED = { doorOpenedAt: null, mayHaveReachedKit: false };
const UNWATCHED = { doorOpenedAt: null, mayHaveReachedKit: true };
const OPENED = { doorOpenedAt: '2027-07-10T11:00:00+02:00', mayHaveReachedKit: true };

test.each([
  ['early', NEVER_OPENED, 'at_once'],
  ['deletion', NEVER_OPENED, 'at_once'],
  ['flag', NEVER_OPENED, 'at_once'],
  ['locker', NEVER_OPENED, 'at_once'],
  ['locker', UNWATCHED, 'if_approved'],
  ['could_not_start', NEVER_OPENED, 'at_once'],
  ['could_not_start', UNWATCHED, 'if_approved'],
  ['door_stuck', NEVER_OPENED, 'at_once'],
  ['door_stuck', UNWATCHED, 'if_approved'],
  ['kit', OPENED, 'if_approved'],
  ['door_not_closed', NEVER_OPENED, 'if_approved'],
  ['door_not_closed', OPENED, 'no'],
  ['no_show', NEVER_OPENED, 'no'],
  ['returned', OPENED, 'no'],
  ['operator', OPENED, 'no'],
])('ending for “%s” with %j is refunded: %s', (reason, booking, refund) => {
  expect(refundOnEnding({ booking, reason })).toBe(refund);
});
