import { useTranslation } from 'react-i18next';

import { AreaMap } from '../map/AreaMap';
import { personOf } from './rentalTexts';

/** The beach of the first of these rentals that has a position, with all who are out on it. */
export function AfloatMap({ rentals }) {
  const { t } = useTranslation();
  const located = rentals.filter((rental) => rental.lastPosition);
  if (located.length === 0) return null;

  const [{ beach, locker, maxDistanceM }] = located;
  const people = located
    .filter((rental) => rental.beach.id === beach.id)
    .map((rental) => personOf(t, rental));
  return (
    <AreaMap
      label={t('rentals.map', beach)}
      locker={locker}
      radiusM={maxDistanceM}
      people={people}
    />
  );
}
