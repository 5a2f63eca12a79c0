import { useTranslation } from 'react-i18next';

import { useCallReturnOff } from '../../queries/bookings';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';

export function KeepPaddlingButton({ booking }) {
  const { t } = useTranslation();
  const callOff = useCallReturnOff(booking.id);
  return (
    <>
      <ErrorNotice error={callOff.error} />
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
