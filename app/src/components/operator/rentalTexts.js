import { spanText } from '../../utils/texts';

export function renterName(t, renter) {
  return renter.name ?? t('rentals.nameless');
}

/** "310 m out · heard 2 min ago" */
export function lastHeardText(t, { lastPosition }, now) {
  if (!lastPosition) return t('rentals.notHeard');
  const heardAt = Math.min(Date.parse(lastPosition.at), now - 1);
  return t('rentals.heard', { distanceM: lastPosition.distanceM, span: spanText(t, heardAt, now) });
}
