import { isKitUnusable, KIT_ITEMS, kitWithout } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { CancelButton } from '../../components/bookings/CancelButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divided } from '../../components/Divided';
import { KitDrawing } from '../../components/drawings/KitDrawing';
import { FactRow } from '../../components/FactRow';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { DoorStatus } from '../../components/rental/DoorStatus';
import { Screen } from '../../components/Screen';
import { useBooking, useBookingChange } from '../../hooks/useBookings';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';

export function CollectScreen({ navigation, route }) {
  const { bookingId, after } = route.params;
  const { t } = useTranslation();
  const { data: booking } = useBooking(bookingId);
  useLeaveWhenEnded(booking);

  const { reportedItems } = booking;
  const goOn = () => navigation.navigate('Door', { bookingId, after: 'collecting' });
  const confirm = useBookingChange(
    (bookings) => bookings.confirmKit(bookingId, kitWithout(reportedItems)),
    goOn,
  );

  const footer = (
    <>
      <FailureNotice error={confirm.error} />
      {confirm.isError && (
        <Button variant="outline" label={t('collect.goOnAnyway')} onPress={goOn} />
      )}
      <Button
        icon="check"
        label={t(reportedItems.length > 0 ? 'collect.restIsHere' : 'collect.allHere')}
        busy={confirm.isPending}
        onPress={confirm.mutate}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <DoorStatus booking={booking} hasRetried={after === 'reopen'} />
      <PageTitle title={t('collect.title')} lead={t('collect.lead')} />
      {isKitUnusable(reportedItems) && (
        <Notice tone="red" title={t('collect.unusable')} body={t('collect.unusableDetail')}>
          <CancelButton booking={booking} />
        </Notice>
      )}
      <Card>
        <Divided>
          {KIT_ITEMS.map((item) => (
            <FactRow
              key={item}
              picture={<KitDrawing item={item} />}
              title={t(`kit.${item}.name`)}
              detail={t(reportedItems.includes(item) ? 'collect.reported' : `kit.${item}.tip`)}
              accessibilityHint={t('collect.reportHint')}
              onPress={() => navigation.navigate('Report', { bookingId, item })}
            />
          ))}
        </Divided>
      </Card>
    </Screen>
  );
}
