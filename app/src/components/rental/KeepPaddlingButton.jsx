import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useCallOff } from '../../queries/bookings';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';

export function KeepPaddlingButton({ booking }) {
  const { t } = useTranslation();
  const callOff = useCallOff(booking);
  const mayPaddle = useClockValue(
    (now) => booking.beach.flag === 'green' && isBefore(now, booking.endAt),
  );
  return (
    <>
      <ErrorNotice error={callOff.error} />
      <Button
        variant="outline"
        icon={mayPaddle ? 'waves' : 'undo'}
        label={t(mayPaddle ? 'return.keepPaddling' : 'return.notYet')}
        busy={callOff.isPending}
        onPress={callOff.mutate}
      />
    </>
  );
}
