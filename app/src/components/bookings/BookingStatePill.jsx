import { useTranslation } from 'react-i18next';

import { Pill } from '../ui/Pill';

const LOOKS = {
  reserved: { icon: 'calendar-check', tone: 'info' },
  active: { icon: 'waves', tone: 'success' },
  returned: { icon: 'check', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
  refunded_cancel: { icon: 'cash-refund', tone: 'neutral' },
  no_show: { icon: 'clock-remove-outline', tone: 'warning' },
};

export function BookingStatePill({ state }) {
  const { t } = useTranslation();
  return <Pill label={t(`bookingStates.${state}`)} {...LOOKS[state]} />;
}
