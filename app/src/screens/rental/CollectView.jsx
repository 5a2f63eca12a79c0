import { itemsReportedMissing, KIT_ITEMS, kitWithout } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { KitDrawing } from '../../components/drawings/KitDrawing';
import { LowBatteryNotice, SoundTestItem } from '../../components/rental/LaunchChecks';
import { KitProblemItem } from '../../components/report/KitProblemItem';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DividedList } from '../../components/ui/DividedList';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListItem } from '../../components/ui/ListItem';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirmKit } from '../../queries/bookings';

export function CollectView({ booking }) {
  const { t } = useTranslation();
  const confirm = useConfirmKit(booking.id);
  const { reportedItems, locker } = booking;
  const status = t(locker.doorClosed === false ? 'collect.isOpen' : 'collect.isYours', {
    locker: locker.name,
  });
  useAnnouncement(status);

  const footer = (
    <>
      <ErrorNotice error={confirm.error} />
      <Button
        icon="check"
        label={t(reportedItems.length > 0 ? 'collect.restIsHere' : 'collect.allHere')}
        busy={confirm.isPending}
        onPress={() => confirm.mutate(kitWithout(itemsReportedMissing(booking)))}
      />
    </>
  );

  return (
    <Screen title={status} footer={footer}>
      <PageTitle
        title={t('collect.title')}
        lead={t(confirm.isError ? 'collect.goOnAnyway' : 'collect.lead')}
      />
      <LowBatteryNotice />
      <Card>
        {KIT_ITEMS.map((item) => (
          <ListItem
            key={item}
            picture={<KitDrawing item={item} size={48} />}
            title={t(`kit.${item}.name`)}
            detail={t(reportedItems.includes(item) ? 'collect.reported' : `kit.${item}.tip`)}
          />
        ))}
      </Card>
      <Card>
        <DividedList>
          <KitProblemItem booking={booking} />
          <SoundTestItem />
        </DividedList>
      </Card>
    </Screen>
  );
}
