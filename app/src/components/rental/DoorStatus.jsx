import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CancelButton } from '../bookings/CancelButton';
import { ReportButton } from '../bookings/ReportButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

/** What the door did after the first unlock, and the way on if it stayed shut. */
export function DoorStatus({ booking, hasRetried }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: locker, doorClosed } = booking.locker;

  const onceOpened = doorClosed ? 'collect.isShut' : 'collect.isOpen';
  const neverOpened = hasRetried ? 'collect.stillShut' : 'collect.isUnlocked';
  const status = t(booking.doorOpenedAt ? onceOpened : neverOpened, { locker });
  useAnnouncement(status);

  if (booking.doorOpenedAt) {
    return (
      <Row>
        <Pill
          tone="success"
          icon={doorClosed ? 'lock-outline' : 'lock-open-variant-outline'}
          label={status}
        />
      </Row>
    );
  }
  const retry = () =>
    navigation.navigate('Unlock', { bookingId: booking.id, purpose: 'reopen', next: 'Collect' });
  return (
    <Notice
      icon="door-closed"
      title={status}
      body={t(hasRetried ? 'booking.neverPay' : 'door.unlocked.detail')}>
      <Button variant="outline" icon="refresh" label={t('door.didNotOpen')} onPress={retry} />
      {hasRetried && <CancelButton booking={booking} />}
      {hasRetried && <ReportButton booking={booking} category="locker_fault" />}
    </Notice>
  );
}
