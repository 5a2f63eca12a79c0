import { doorLink } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryCard } from '../../components/operator/HistoryCard';
import { LockerStatusCard } from '../../components/operator/LockerStatusCard';
import { NewAddressSheet } from '../../components/operator/NewAddressSheet';
import { OpenRentalRows } from '../../components/operator/OpenRentalRows';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { DividedList } from '../../components/ui/DividedList';
import { ListItem } from '../../components/ui/ListItem';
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
      <LockerStatusCard locker={locker} />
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
          <ListItem
            icon="key-outline"
            title={t('lockers.replace')}
            onPress={() => setSheet('replace')}
          />
        </DividedList>
      </Card>
      <Card title={t('tabs.Bookings')}>
        <OpenRentalRows
          rentals={locker.rentals}
          onChoose={(rental) => navigation.navigate('Rental', { id: rental.id })}
        />
      </Card>
      <HistoryCard events={locker.events} />

      {sheet === 'open' && (
        <ConfirmSheet
          title={t('lockers.open')}
          body={t('lockers.openDetail')}
          label={t('lockers.openConfirm')}
          action={open}
          onClose={closeSheet}
        />
      )}
      {sheet === 'replace' && <NewAddressSheet lockerId={id} onClose={closeSheet} />}
    </Screen>
  );
}
