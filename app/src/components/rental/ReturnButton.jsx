import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function ReturnButton({ booking, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="keyboard-return"
      label={t('return.title')}
      onPress={() => navigation.navigate('Return', { bookingId: booking.id })}
      {...button}
    />
  );
}
