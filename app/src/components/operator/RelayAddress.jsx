import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Button } from '../Button';
import { Copy } from '../Copy';
import { Notice } from '../Notice';

export function RelayAddress({ relayUrl, onDone }) {
  const { t } = useTranslation();
  return (
    <>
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
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
