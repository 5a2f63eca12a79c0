import { isKitUnusable, KIT_ITEMS, kitWithout } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { CancelButton } from '../../components/bookings/CancelButton';
import { KitDrawing } from '../../components/drawings/KitDrawing';
import { DoorStatus } from '../../components/rental/DoorStatus';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DividedList } from '../../components/ui/DividedList';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';
import { useBooking, useConfirmKit } from '../../queries/bookings';

export function CollectScreen({ navigation, route }) {
  const { bookingId, after } = route.params;
  const { t } = useTranslation();
  const { data: booking } = useBooking(bookingId);
  useLeaveWhenEnded(booking);

  const { reportedItems } = booking;
  const goOn = () => navigation.navigate('Door', { bookingId, after: 'collecting' });
  const confirm = useConfirmKit(bookingId, { onSuccess: goOn });

  const footer = (
    <>
      <ErrorNotice error={confirm.error} />
      {confirm.isError && (
        <Button variant="outline" label={t('collect.goOnAnyway')} onPress={goOn} />
      )}
      <Button
        icon="check"
        label={t(reportedItems.length > 0 ? 'collect.restIsHere' : 'collect.allHere')}
        busy={confirm.isPending}
        onPress={() => confirm.mutate(kitWithout(reportedItems))}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <DoorStatus booking={booking} hasRetried={after === 'reopen'} />
      <PageTitle title={t('collect.title')} lead={t('collect.lead')} />
      {isKitUnusable(reportedItems) && (
        <Notice tone="danger" title={t('collect.unusable')} body={t('collect.unusableDetail')}>
          <CancelButton booking={booking} />
        </Notice>
      )}
      <Card>
        <DividedList>
          {KIT_ITEMS.map((item) => (
            <ListItem
              key={item}
              picture={<KitDrawing item={item} />}
              title={t(`kit.${item}.name`)}
              detail={t(reportedItems.includes(item) ? 'collect.reported' : `kit.${item}.tip`)}
              accessibilityHint={t('collect.reportHint')}
              onPress={() => navigation.navigate('Report', { bookingId, item })}
            />
          ))}
        </DividedList>
      </Card>
    </Screen>
  );
}
