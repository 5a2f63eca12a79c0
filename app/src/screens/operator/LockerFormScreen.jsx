import { lockerFields } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NewAddressSheet } from '../../components/operator/NewAddressSheet';
import { RelayAddress } from '../../components/operator/RelayAddress';
import { SiteFields, siteValues } from '../../components/operator/SiteFields';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { DividedList } from '../../components/ui/DividedList';
import { Field } from '../../components/ui/Field';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLocker, useRetireLocker, useSaveLocker } from '../../queries/fleet';

const schema = z.object(lockerFields);
const toFormValues = (locker) => ({ ...siteValues(locker), spot: locker?.spot ?? '' });

export function LockerFormScreen({ route }) {
  const { locker, beachId } = route.params;
  const { t } = useTranslation();
  const [hasSeenAddress, setHasSeenAddress] = useState(false);
  const form = useSchemaForm(schema, toFormValues(locker));
  const guard = useEditGuard({ form, record: locker, query: useLocker(locker?.id), toFormValues });
  const save = useSaveLocker({ id: locker?.id, beachId }, { onError: guard.onError });

  const relayUrl = !hasSeenAddress && save.data?.relayUrl;
  return (
    <FormScreen
      title={t(locker ? 'lockers.edit' : 'lockers.add')}
      form={form}
      save={save}
      onSubmit={(values) => save.mutate({ ...values, ...guard.fields })}
      isDone={save.isSuccess && !relayUrl}>
      <SiteFields form={form} />
      <Notice tone="info" icon="information-outline" body={t('lockers.positionMatters')} />
      <Card>
        <Field
          control={form.control}
          name="spot"
          label={t('lockers.spot')}
          hint={t('lockers.spotHint')}
        />
      </Card>
      {locker && <RareActions lockerId={locker.id} />}
      {relayUrl && (
        <Sheet title={t('lockers.relayAddress')}>
          <RelayAddress relayUrl={relayUrl} onDone={() => setHasSeenAddress(true)} />
        </Sheet>
      )}
    </FormScreen>
  );
}

function RareActions({ lockerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const retire = useRetireLocker(lockerId, { onSuccess: closeSheet });

  useEffect(() => {
    if (retire.isSuccess) navigation.goBack();
  }, [retire.isSuccess, navigation]);

  return (
    <Card>
      <DividedList>
        <ListItem
          icon="key-outline"
          title={t('lockers.replace')}
          onPress={() => setSheet('replace')}
        />
        <ListItem
          icon="archive-outline"
          tone="danger"
          title={t('lockers.retire')}
          onPress={() => setSheet('retire')}
        />
      </DividedList>
      {sheet === 'replace' && <NewAddressSheet lockerId={lockerId} onClose={closeSheet} />}
      {sheet === 'retire' && (
        <ConfirmSheet
          title={t('lockers.retire')}
          body={t('lockers.retireDetail')}
          label={t('lockers.retireConfirm')}
          variant="danger"
          action={retire}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
