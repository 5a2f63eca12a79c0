import { useTranslation } from 'react-i18next';

import { Pill } from '../Pill';

const LOOKS = {
  reserved: { icon: 'calendar-check', tone: 'navy' },
  active: { icon: 'waves', tone: 'green' },
  returned: { icon: 'check', tone: 'grey' },
  cancelled: { icon: 'close', tone: 'grey' },
  refunded_cancel: { icon: 'cash-refund', tone: 'grey' },
  no_show: { icon: 'clock-remove-outline', tone: 'gold' },
};

export function BookingStatePill({ state }) {
  const { t } = useTranslation();
  return <Pill label={t(`bookingStates.${state}`)} {...LOOKS[state]} />;
}
