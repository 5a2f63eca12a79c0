import { lockerProblem } from '@paddlehatch/rules';

/** Trying to open it would be of no use. One that merely failed last time may work now. */
export function cannotUseLocker(booking, now) {
  const problem = lockerProblem(booking, now);
  return problem !== null && problem.code !== 'locker_unreliable';
}

export function isRefundTurnedDown({ refunds }) {
  return refunds.at(-1)?.status === 'rejected';
}

export function isKitLost({ endReason }) {
  return endReason === 'kit_not_returned';
}

/** "Reserved", or for an active booking its phase, such as "Door still shut". */
export function statusText(t, booking) {
  const { state, phase } = booking;
  if (phase) return t(`phases.${phase}`);
  if (isKitLost(booking)) return t('bookingStates.kitLost');
  if (state === 'refunded_cancel' && isRefundTurnedDown(booking)) {
    return t('bookingStates.notRefunded');
  }
  return t(`bookingStates.${state}`);
}
