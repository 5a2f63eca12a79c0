import { rentalPrice } from '@paddlehatch/rules';

import { dotted } from '../../utils/texts';

export const AVAILABILITY_LOOKS = {
  free: { icon: 'locker', tone: 'navy' },
  later: { icon: 'clock-outline', tone: 'grey' },
  closed: { icon: 'wrench-outline', tone: 'grey' },
};

/** "Free now · €12 an hour" */
export function offerText(t, { availability, beach }) {
  const rate = rentalPrice(beach, 1);
  return dotted(
    t(`map.availability.${availability}`),
    availability !== 'closed' && t('map.rate', { rate }),
  );
}
