import { siteFields } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { RelayAddressSheet } from '../../components/operator/RelayAddressSheet';
import { SiteFields, siteValues } from '../../components/operator/SiteFields';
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
  return (
    <FormScreen
      title={t(locker ? 'lockers.edit' : 'lockers.add')}
      form={form}
      save={save}
      isDone={save.isSuccess && !relayUrl}>
      <SiteFields form={form} />
      <Notice tone="navy" icon="information-outline" body={t('lockers.positionMatters')} />
      {relayUrl && (
        <RelayAddressSheet relayUrl={relayUrl} onClose={() => setHasSeenAddress(true)} />
      )}
    </FormScreen>
  );
}
