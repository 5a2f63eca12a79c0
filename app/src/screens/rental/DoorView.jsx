import { useTranslation } from 'react-i18next';

import { ContactButtons } from '../../components/bookings/ContactButtons';
import { DoorNotice } from '../../components/rental/DoorNotice';
import { DoorSceneCard } from '../../components/rental/DoorSceneCard';
import { UnlockAgainButton } from '../../components/rental/UnlockAgainButton';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';

/** After collecting or reopening. It gives way by itself when the door shuts, and holds nobody up. */
export function DoorView({ booking, onLeave }) {
  const { t } = useTranslation();
  const situation = booking.locker.doorClosed === false ? 'open' : 'released';

  const footer =
    situation === 'open' ? (
      <Button variant="outline" label={t('door.leaveOpen')} onPress={onLeave} />
    ) : (
      <>
        <Button variant="outline" label={t('door.leaveShut')} onPress={onLeave} />
        <UnlockAgainButton booking={booking} />
      </>
    );

  return (
    <Screen title={booking.locker.name} footer={footer}>
      <DoorSceneCard
        booking={booking}
        title={t(`door.${situation}.title`)}
        detail={t(`door.${situation}.detail`)}
      />
      <DoorNotice booking={booking} body={t('door.comeBack', booking)} />
      <ContactButtons booking={booking} category="locker_fault" />
    </Screen>
  );
}
