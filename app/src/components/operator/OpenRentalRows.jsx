import { useTranslation } from 'react-i18next';

import { ListItem } from '../ui/ListItem';
import { Typography } from '../ui/Typography';
import { renterName } from './rentalTexts';

export function OpenRentalRows({ rentals, onChoose }) {
  const { t } = useTranslation();
  if (rentals.length === 0) {
    return <Typography variant="small">{t('lockers.noBookings')}</Typography>;
  }

  return rentals.map((rental) => (
    <ListItem
      key={rental.id}
      icon={rental.state === 'active' ? 'waves' : 'calendar-check'}
      title={renterName(t, rental.renter)}
      detail={t('time.slot.other', rental)}
      onPress={onChoose && (() => onChoose(rental))}
    />
  ));
}
