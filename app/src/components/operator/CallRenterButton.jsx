import { useTranslation } from 'react-i18next';

import { useServices } from '../../stores/services';
import { RoundButton } from '../ui/RoundButton';

export function CallRenterButton({ renter, isUrgent }) {
  const { t } = useTranslation();
  const { device } = useServices();
  if (!renter?.phone) return null;
  return (
    <RoundButton
      variant={isUrgent ? 'danger' : 'light'}
      icon="phone"
      label={t('rentals.call', renter)}
      onPress={() => device.system.call(renter.phone)}
    />
  );
}
