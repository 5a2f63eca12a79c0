import { rentalPrice } from '@paddlehatch/rules';

import { joinWithDots } from '../../utils/texts';

export const AVAILABILITY_LOOKS = {
  free: { icon: 'locker', tone: 'info' },
  later: { icon: 'clock-outline', tone: 'neutral' },
  closed: { icon: 'wrench-outline', tone: 'neutral' },
};

/** "Free now · €12 an hour" */
export function offerText(t, { availability, beach }) {
  const rate = rentalPrice(beach, 1);
  return joinWithDots(
    t(`map.availability.${availability}`),
    availability !== 'closed' && t('map.rate', { rate }),
  );
}
