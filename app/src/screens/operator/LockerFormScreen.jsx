import { lockerFields } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RelayAddress } from '../../components/operator/RelayAddress';
import { SiteFields, siteValues } from '../../components/operator/SiteFields';
import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { FormScreen } from '../../components/ui/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveLocker } from '../../queries/fleet';

const schema = z.object(lockerFields);

export function LockerFormScreen({ route }) {
  const { locker, beachId } = route.params;
  const { t } = useTranslation();
  const [hasSeenAddress, setHasSeenAddress] = useState(false);
  const form = useSchemaForm(schema, { ...siteValues(locker), spot: locker?.spot ?? '' });
  const save = useSaveLocker({ id: locker?.id, beachId });

  const relayUrl = !hasSeenAddress && save.data?.relayUrl;
  const dismiss = () => setHasSeenAddress(true);
  return (
    <FormScreen
      title={t(locker ? 'lockers.edit' : 'lockers.add')}
      form={form}
      save={save}
      isDone={save.isSuccess && !relayUrl}>
      <SiteFields form={form} />
      <Card>
        <Field
          control={form.control}
          name="spot"
          label={t('lockers.spot')}
          hint={t('lockers.spotHint')}
        />
      </Card>
      <Notice tone="info" icon="information-outline" body={t('lockers.positionMatters')} />
      {relayUrl && (
        <Sheet title={t('lockers.relayAddress')} onClose={dismiss}>
          <RelayAddress relayUrl={relayUrl} onDone={dismiss} />
        </Sheet>
      )}
    </FormScreen>
  );
}
