import { hasKitClaim, kitClaimDeadline } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { WayOutButton, WaysOutCard } from '../../components/bookings/WaysOut';
import { DoorSceneCard } from '../../components/rental/DoorSceneCard';
import { ReturnButton } from '../../components/rental/ReturnButton';
import { KitProblemItem } from '../../components/report/KitProblemItem';
import { Screen } from '../../components/ui/Screen';
import { useClockValue } from '../../hooks/useClockValue';

/** No button here leads to the water. */
export function UnusableKitView({ booking }) {
  const { t } = useTranslation();
  const hasClaim = useClockValue((now) => hasKitClaim(booking, now));
  const isDoorOpen = booking.locker.doorClosed === false;
  const footer = hasClaim ? (
    <WayOutButton booking={booking} disabledReason={isDoorOpen && t('kitProblem.shutFirst')} />
  ) : (
    <ReturnButton booking={booking} />
  );

  return (
    <Screen title={booking.locker.name} footer={footer}>
      <DoorSceneCard
        booking={booking}
        title={t('kitProblem.unusable')}
        detail={
          hasClaim
            ? t('kitProblem.handBackBy', { at: kitClaimDeadline(booking) })
            : t('kitProblem.tooLate')
        }
      />
      <WaysOutCard booking={booking} withoutMainWay withoutCancel={isDoorOpen}>
        <KitProblemItem booking={booking} />
      </WaysOutCard>
      {hasClaim && <ReturnButton variant="quiet" booking={booking} />}
    </Screen>
  );
}
