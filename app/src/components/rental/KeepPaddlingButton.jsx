import { useTranslation } from 'react-i18next';

import { useBookingChange } from '../../hooks/useBookings';
import { Button } from '../Button';
import { FailureNotice } from '../FailureNotice';

export function KeepPaddlingButton({ booking, onDone }) {
  const { t } = useTranslation();
  const callOff = useBookingChange((bookings) => bookings.keepPaddling(booking.id), onDone);
  return (
    <>
      <FailureNotice error={callOff.error} />
      <Button
        variant="outline"
        icon="waves"
        label={t('return.keepPaddling')}
        busy={callOff.isPending}
        onPress={callOff.mutate}
      />
    </>
  );
}
