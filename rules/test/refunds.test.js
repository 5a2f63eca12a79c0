import { refundOnEnding } from '../src/index.js';

const at = (time) => `2027-07-10T${time}:00+02:00`;

const jammed = { state: 'active', checkedInAt: at('11:00'), doorOpenedAt: null };
const opened = { ...jammed, doorOpenedAt: at('11:00'), mayHaveReachedKit: true };
const BOOKINGS = {
  unopened: { state: 'reserved', mayHaveReachedKit: false },
  unwatched: { state: 'reserved', mayHaveReachedKit: true },
  jammed,
  opened,
  'without a leash': { ...opened, kitUnusableSince: at('11:05') },
};

test.each([
  ['unopened', 'early', '08:00', 'at_once'],
  ['unopened', 'deletion', '08:00', 'at_once'],
  ['unopened', 'flag', '11:00', 'at_once'],
  ['unopened', 'locker', '11:00', 'at_once'],
  ['unopened', 'could_not_start', '11:31', 'at_once'],
  ['unopened', 'no_show', '11:31', 'no'],
  ['unwatched', 'locker', '11:00', 'if_approved'],
  ['unwatched', 'could_not_start', '11:31', 'if_approved'],
  ['jammed', 'door_stuck', '11:10', 'at_once'],
  ['jammed', 'door_stuck', '11:11', 'if_approved'],
  ['jammed', 'door_not_closed', '11:05', 'if_approved'],
  ['jammed', 'operator', '13:00', 'no'],
  ['opened', 'returned', '12:00', 'no'],
  ['opened', 'door_not_closed', '12:00', 'no'],
  ['without a leash', 'kit', '11:10', 'if_approved'],
  ['without a leash', 'returned', '11:15', 'if_approved'],
  ['without a leash', 'returned', '11:16', 'no'],
])('a booking that is %s and ends for “%s” at %s is refunded: %s', (kind, reason, time, refund) => {
  const booking = { ...BOOKINGS[kind], unlock: { sentAt: at(time) } };
  expect(refundOnEnding({ booking, reason, now: new Date(at(time)) })).toBe(refund);
});
