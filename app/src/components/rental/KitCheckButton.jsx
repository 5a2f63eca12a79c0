import { canClaimForKit } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { Button } from '../ui/Button';

/** The way back to the kit check for a renter who missed it, while a claim is still possible. */
export function KitCheckButton({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInTime = useClockValue((now) => canClaimForKit(booking, now));
  if (booking.kitChecked || !isInTime) return null;

  return (
    <Button
      variant="outline"
      icon="clipboard-check-outline"
      label={t('collect.resume')}
      onPress={() => navigation.navigate('Collect', { bookingId: booking.id })}
    />
  );
}
