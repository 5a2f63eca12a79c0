import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** 'open', or 'released' while a reopened door has yet to move, or null. */
export function doorActivity({ locker, unlock }, now) {
  if (locker.doorClosed === false) return 'open';
  const isWaiting = unlock?.purpose === 'reopen' && unlock.answeredAt && !unlock.openedAt;
  return isWaiting && differenceInMinutes(now, unlock.sentAt) < 1 ? 'released' : null;
}

export function isForStowing({ purpose }) {
  return purpose === 'break' || purpose === 'return';
}
