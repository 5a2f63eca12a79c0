import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function UnlockAgainButton({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="refresh"
      label={t('door.unlockAgain')}
      onPress={() => navigation.navigate('Unlock', { bookingId: booking.id, purpose: 'reopen' })}
    />
  );
}
