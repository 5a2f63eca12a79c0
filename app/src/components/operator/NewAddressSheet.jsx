import { useTranslation } from 'react-i18next';

import { useOperatorAction } from '../../hooks/useOperator';
import { Button } from '../Button';
import { Copy } from '../Copy';
import { FailureNotice } from '../FailureNotice';
import { Sheet } from '../Sheet';
import { RelayAddress } from './RelayAddress';

/** Asks and then answers in one sheet, because iOS will not show a second as the first closes. */
export function NewAddressSheet({ lockerId, onClose }) {
  const { t } = useTranslation();
  const replace = useOperatorAction((operator) => operator.replaceRelayUrl(lockerId));

  return (
    <Sheet title={t('lockers.replace')} onClose={onClose}>
      {replace.data ? (
        <RelayAddress relayUrl={replace.data.relayUrl} onDone={onClose} />
      ) : (
        <>
          <Copy>{t('lockers.replaceDetail')}</Copy>
          <FailureNotice error={replace.error} />
          <Button
            variant="danger"
            label={t('lockers.replaceConfirm')}
            busy={replace.isPending}
            onPress={replace.mutate}
          />
        </>
      )}
    </Sheet>
  );
}
