import { siteFields } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { RelayAddress } from '../../components/operator/RelayAddress';
import { SiteFields, siteValues } from '../../components/operator/SiteFields';
import { Sheet } from '../../components/Sheet';
import { useOperatorAction } from '../../hooks/useOperator';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const schema = z.object(siteFields);

export function LockerFormScreen({ route }) {
  const { locker, beachId } = route.params;
  const { t } = useTranslation();
  const [hasSeenAddress, setHasSeenAddress] = useState(false);
  const form = useSchemaForm(schema, siteValues(locker));
  const save = useOperatorAction((operator, site) =>
    locker ? operator.editLocker(locker.id, site) : operator.addLocker({ ...site, beachId }),
  );

  const relayUrl = !hasSeenAddress && save.data?.relayUrl;
  const dismiss = () => setHasSeenAddress(true);
  return (
    <FormScreen
      title={t(locker ? 'lockers.edit' : 'lockers.add')}
      form={form}
      save={save}
      isDone={save.isSuccess && !relayUrl}>
      <SiteFields form={form} />
      <Notice tone="navy" icon="information-outline" body={t('lockers.positionMatters')} />
      {relayUrl && (
        <Sheet title={t('lockers.relayAddress')} onClose={dismiss}>
          <RelayAddress relayUrl={relayUrl} onDone={dismiss} />
        </Sheet>
      )}
    </FormScreen>
  );
}
