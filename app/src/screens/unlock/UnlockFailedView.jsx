import { useTranslation } from 'react-i18next';

import { CallOperatorButton, ReportButton } from '../../components/bookings/ContactButtons';
import { WaysOutCard } from '../../components/bookings/WaysOut';
import { LockerOnMap } from '../../components/map/LockerFinder';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { useRental } from '../../stores/services';

// What the renter can put right alone. Anything else is ours, and comes with the ways on.
const ICONS = { too_far: 'walk', no_fix: 'crosshairs-question', no_connection: 'wifi-off' };

function adviceFor({ booking, error, awaitsSignal }) {
  if (error.code === 'locker_not_responding') {
    return booking.state === 'reserved' ? 'booking.neverPay' : 'unlock.operatorAlerted';
  }
  if (error.code !== 'no_connection' || booking.state !== 'active') return null;
  if (!awaitsSignal) return 'unlock.signalBack';
  return booking.phase === 'break' ? 'break.unknownDetail' : 'unlock.keepKitAndWait';
}

export function UnlockFailedView({ title, booking, error, onRetry }) {
  const { t } = useTranslation();
  const isOurs = !ICONS[error.code];
  const awaitsSignal = useRental((rental) => rental.awaitsSignal);
  const advice = adviceFor({ booking, error, awaitsSignal });

  return (
    <Screen
      title={title}
      footer={<Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />}>
      <StatusView
        icon={ICONS[error.code] ?? 'lock-alert-outline'}
        tone={isOurs ? 'danger' : 'warning'}
        title={error.message}
        body={advice && t(advice)}>
        {error.code === 'too_far' && <LockerOnMap locker={booking.locker} />}
        {isOurs ? (
          <>
            <WaysOutCard booking={booking} />
            <Row>
              <ReportButton booking={booking} category="locker_fault" />
            </Row>
          </>
        ) : (
          <CallOperatorButton beach={booking.beach} />
        )}
      </StatusView>
    </Screen>
  );
}
