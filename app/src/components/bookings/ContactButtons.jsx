import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';
import { Row } from '../ui/Row';

export function ContactButtons({ booking, category }) {
  return (
    <Row>
      <ReportButton booking={booking} category={category} />
      <CallOperatorButton grow variant="quiet" beach={booking.beach} />
    </Row>
  );
}

export function ReportButton({ booking, category }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      grow
      variant="quiet"
      icon="message-alert-outline"
      label={t('report.title')}
      onPress={() => navigation.navigate('Report', { bookingId: booking.id, category })}
    />
  );
}

export function CallOperatorButton({ beach, ...button }) {
  const { t } = useTranslation();
  return <CallButton number={beach.operatorPhone} label={t('help.callUs')} {...button} />;
}
