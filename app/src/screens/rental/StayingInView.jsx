import { breakRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FlagPill } from '../../components/beach/FlagPill';
import { DoorNotice } from '../../components/rental/DoorNotice';
import { DoorSceneCard } from '../../components/rental/DoorSceneCard';
import { WaterAction } from '../../components/rental/WaterAction';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useClockValue } from '../../hooks/useClockValue';

/** After "Get my things". No button here leads to the water. */
export function StayingInView({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTakeBreak = useClockValue((now) => !breakRefusal(booking, now));

  const footer = (
    <>
      {canTakeBreak && (
        <Button
          variant="outline"
          icon="beach"
          label={t('break.take')}
          onPress={() => navigation.navigate('Return', { bookingId: booking.id, purpose: 'break' })}
        />
      )}
      <WaterAction booking={booking} />
    </>
  );

  return (
    <Screen
      title={booking.locker.name}
      titleEnd={<FlagPill flag={booking.beach.flag} />}
      footer={footer}>
      <DoorSceneCard booking={booking} title={t('break.stayIn')} detail={t('break.takeThings')} />
      <DoorNotice booking={booking} />
    </Screen>
  );
}
