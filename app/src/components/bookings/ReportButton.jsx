import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function ReportButton({ booking, category, grow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      grow={grow}
      variant="quiet"
      icon="message-alert-outline"
      label={t('report.title')}
      onPress={() => navigation.navigate('Report', { bookingId: booking.id, category })}
    />
  );
}
