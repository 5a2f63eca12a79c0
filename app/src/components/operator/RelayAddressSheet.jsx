import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Button } from '../Button';
import { Copy } from '../Copy';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

export function RelayAddressSheet({ relayUrl, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('lockers.relayAddress')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <Copy>{t('lockers.relayAddressDetail')}</Copy>
      <Copy variant="strong" selectable>
        {relayUrl}
      </Copy>
      <Notice icon="key-outline" body={t('lockers.shownOnce')} />
      <Button
        variant="outline"
        icon="content-copy"
        label={t('lockers.copy')}
        onPress={() => Share.share({ message: relayUrl })}
      />
    </Sheet>
  );
}
