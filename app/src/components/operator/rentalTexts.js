import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { colors } from '../../theme';
import { shortSpanText } from '../../utils/texts';

export function renterName(t, renter) {
  return renter.name ?? t('rentals.nameless');
}

/** "20 s" or "7 min" */
export function ageText(t, time, now) {
  const seconds = Math.max(0, differenceInSeconds(now, time));
  return seconds < 60 ? t('time.seconds', { seconds }) : shortSpanText(t, Math.floor(seconds / 60));
}

/** "910 m, moving away · 20 s ago" */
export function whereaboutsText(t, { phase, lastPosition, watch }, now) {
  if (phase === 'break') return t('rentals.lockedIn');
  if (!lastPosition) return t('rentals.notHeard');
  return t('rentals.whereabouts', {
    distanceM: lastPosition.distanceM,
    trend: t(`rentals.trends.${watch.trend}`),
    age: ageText(t, lastPosition.at, now),
  });
}

export function urgentAlertOf(rental) {
  return rental.alerts.find((alert) => alert.urgent);
}

/** The kind of the rental's worst trouble, or null. Dismissing an alert brings nobody back. */
export function troubleOf(rental) {
  const isBeyond =
    rental.state === 'active' && rental.lastPosition?.distanceM > rental.maxDistanceM;
  return urgentAlertOf(rental)?.kind ?? (isBeyond ? 'out_of_range' : null);
}

/** The renter as a dot on a map. */
export function personOf(t, rental) {
  const color = troubleOf(rental) ? colors.danger : colors.primary;
  return { ...rental.lastPosition, id: rental.id, name: renterName(t, rental.renter), color };
}
