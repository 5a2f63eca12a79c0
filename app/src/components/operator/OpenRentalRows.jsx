import { useTranslation } from 'react-i18next';

import { Copy } from '../Copy';
import { FactRow } from '../FactRow';
import { renterName } from './rentalTexts';

export function OpenRentalRows({ rentals, onChoose }) {
  const { t } = useTranslation();
  if (rentals.length === 0) return <Copy variant="small">{t('lockers.noBookings')}</Copy>;

  return rentals.map((rental) => (
    <FactRow
      key={rental.id}
      icon={rental.state === 'active' ? 'waves' : 'calendar-check'}
      title={renterName(t, rental.renter)}
      detail={t('time.slot.other', rental)}
      onPress={onChoose && (() => onChoose(rental))}
    />
  ));
}
