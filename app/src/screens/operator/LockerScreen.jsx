import { doorLink } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divided } from '../../components/Divided';
import { FactRow } from '../../components/FactRow';
import { NotLoadedScreen } from '../../components/NotLoadedScreen';
import { HistoryCard } from '../../components/operator/HistoryCard';
import { LockerStatusCard } from '../../components/operator/LockerStatusCard';
import { NewAddressSheet } from '../../components/operator/NewAddressSheet';
import { OpenRentalRows } from '../../components/operator/OpenRentalRows';
import { Screen } from '../../components/Screen';
import { useOperatorAction, useOperatorRecord } from '../../hooks/useOperator';
import { useServices } from '../../hooks/useServices';

export function LockerScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { device, serverUrl, shell } = useServices();
  const query = useOperatorRecord('locker', id);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const open = useOperatorAction(
    (operator) => operator.openLocker(id),
    () => {
      closeSheet();
      shell.showToast(t('lockers.opened'));
    },
  );

  const locker = query.data;
  if (!locker) return <NotLoadedScreen title={t('locker.title')} query={query} />;

  const labelUrl = `${doorLink(serverUrl, locker.code)}/label.pdf`;
  return (
    <Screen title={t('locker.title')} onRefresh={query.refetch}>
      <LockerStatusCard locker={locker} />
      <Card>
        <Divided>
          <FactRow
            icon="lock-open-variant-outline"
            title={t('lockers.open')}
            onPress={() => setSheet('open')}
          />
          <FactRow
            icon="qrcode"
            title={t('lockers.label')}
            detail={t('lockers.code', locker)}
            onPress={() => device.browser.open(labelUrl)}
          />
          <FactRow
            icon="pencil-outline"
            title={t('lockers.edit')}
            onPress={() => navigation.navigate('LockerForm', { locker })}
          />
          <FactRow
            icon="key-outline"
            title={t('lockers.replace')}
            onPress={() => setSheet('replace')}
          />
        </Divided>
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
