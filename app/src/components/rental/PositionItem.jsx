import { coordinatesText } from '@paddlehatch/rules';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useRental } from '../../stores/services';
import { bearingText } from '../../utils/texts';
import { ListItem } from '../ui/ListItem';

/** Where the renter is, to read out to whoever they call. */
export function PositionItem({ booking, tone }) {
  const { t } = useTranslation();
  const fix = useRental((rental) => rental.range.fix);
  const detail = useClockValue((now) => {
    if (!fix) return t('help.lockerPosition');
    const minutes = differenceInMinutes(now, fix.at);
    return minutes >= 2
      ? t('help.oldPosition', { minutes })
      : `${bearingText(t, booking, fix)}. ${t('help.readOut')}`;
  });
  return (
    <ListItem
      icon="crosshairs-gps"
      tone={tone}
      title={coordinatesText(fix ?? booking.locker)}
      detail={detail}
    />
  );
}
