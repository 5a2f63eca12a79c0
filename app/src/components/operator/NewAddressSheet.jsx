import { useTranslation } from 'react-i18next';

import { useReplaceRelayUrl } from '../../queries/fleet';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';
import { RelayAddress } from './RelayAddress';

/** Asks and then answers in one sheet, because iOS will not show a second as the first closes. */
export function NewAddressSheet({ lockerId, onClose }) {
  const { t } = useTranslation();
  const replace = useReplaceRelayUrl(lockerId);

  // The address is shown only once, so a stray tap must not close it.
  const mayClose = !replace.isPending && !replace.data;

  return (
    <Sheet title={t('lockers.replace')} onClose={mayClose ? onClose : undefined}>
      {replace.data ? (
        <RelayAddress relayUrl={replace.data.relayUrl} onDone={onClose} />
      ) : (
        <>
          <Typography>{t('lockers.replaceDetail')}</Typography>
          <ErrorNotice error={replace.error} />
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
