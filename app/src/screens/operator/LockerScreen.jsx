import { doorLink, lockerText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryCard } from '../../components/operator/HistoryCard';
import { LockerStatusCard } from '../../components/operator/LockerStatusCard';
import { OpenRentalRows } from '../../components/operator/OpenRentalRows';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { DividedList } from '../../components/ui/DividedList';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { OutdatedNotice } from '../../components/ui/OutdatedNotice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Screen } from '../../components/ui/Screen';
import { useLocker, useOpenRemotely } from '../../queries/fleet';
import { useServices } from '../../stores/services';

export function LockerScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { device, serverUrl, uiStore } = useServices();
  const query = useLocker(id);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const open = useOpenRemotely(id, {
    onSuccess() {
      closeSheet();
      uiStore.showToast(t('lockers.opened'));
    },
  });

  const locker = query.data;
  if (!locker) return <QueryStatusScreen title={t('locker.title')} query={query} />;

  const labelUrl = `${doorLink(serverUrl, locker.code)}/label.pdf`;
  return (
    <Screen title={t('locker.title')} onRefresh={query.refetch}>
      <OutdatedNotice query={query} />
      {locker.retired ? (
        <Notice
          tone="neutral"
          icon="archive-outline"
          title={lockerText(locker)}
          body={t('lockers.retired')}
        />
      ) : (
        <LockerStatusCard locker={locker} />
      )}
      {!locker.retired && (
        <Card>
          <DividedList>
            <ListItem
              icon="lock-open-variant-outline"
              title={t('lockers.open')}
              onPress={() => setSheet('open')}
            />
            <ListItem
              icon="qrcode"
              title={t('lockers.label')}
              detail={t('lockers.code', locker)}
              onPress={() => device.browser.open(labelUrl)}
            />
            <ListItem
              icon="pencil-outline"
              title={t('lockers.edit')}
              onPress={() => navigation.navigate('LockerForm', { locker })}
            />
          </DividedList>
        </Card>
      )}
      <Card title={t('tabs.Bookings')}>
        <OpenRentalRows
          rentals={locker.rentals}
          onChoose={(rental) => navigation.navigate('Rental', { id: rental.id })}
        />
        <ListItem
          icon="history"
          tone="neutral"
          title={t('lockers.pastRentals')}
          onPress={() => navigation.navigate('PastRentals', { lockerId: id })}
        />
      </Card>
      <HistoryCard events={locker.history} />

      {sheet === 'open' && (
        <ConfirmSheet
          title={t('lockers.open')}
          body={t('lockers.openDetail')}
          label={t('lockers.openConfirm')}
          action={open}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
