import { useTranslation } from 'react-i18next';

import { statusText } from '../../utils/bookingStatus';
import { Pill } from '../ui/Pill';

const LOOKS = {
  reserved: { icon: 'calendar-check', tone: 'info' },
  active: { icon: 'waves', tone: 'success' },
  opening: { icon: 'door-closed', tone: 'warning' },
  break: { icon: 'beach', tone: 'info' },
  returned: { icon: 'check', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
  refunded_cancel: { icon: 'cash-refund', tone: 'neutral' },
  kit_not_returned: { icon: 'alert-outline', tone: 'danger' },
  no_show: { icon: 'clock-remove-outline', tone: 'warning' },
};

export function BookingStatePill({ booking }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={statusText(t, booking)}
      {...(LOOKS[booking.phase ?? booking.endReason] ?? LOOKS[booking.state])}
    />
  );
}
