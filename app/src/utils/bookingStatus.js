import { lockerProblem } from '@paddlehatch/rules';

/** Trying to open it would be of no use. One that merely failed last time may work now. */
export function cannotUseLocker(booking, now) {
  const problem = lockerProblem(booking, now);
  return problem !== null && problem.code !== 'locker_unreliable';
}

/** "Reserved", or for an active booking its phase, such as "Door still shut". */
export function statusText(t, { state, phase }) {
  return phase ? t(`phases.${phase}`) : t(`bookingStates.${state}`);
}
