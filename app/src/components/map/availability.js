import { rentalPrice } from '@paddlehatch/rules';

import { joinWithDots } from '../../utils/texts';

export const AVAILABILITY_LOOKS = {
  free: { icon: 'locker', tone: 'info' },
  later: { icon: 'clock-outline', tone: 'neutral' },
  closed: { icon: 'wrench-outline', tone: 'neutral' },
};

/** "Available now · €12 an hour" */
export function offerText(t, { availability, beach }) {
  if (beach.closedNow) return t('closure.until', beach.closure);
  const rate = rentalPrice(beach, 1);
  return joinWithDots(
    t(`map.availability.${availability}`),
    availability !== 'closed' && t('map.rate', { rate }),
  );
}
