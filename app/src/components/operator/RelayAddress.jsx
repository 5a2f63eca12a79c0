import { useTranslation } from 'react-i18next';

import { useServices } from '../../stores/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';

export function RelayAddress({ relayUrl, onDone }) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <>
      <Typography>{t('lockers.relayAddressDetail')}</Typography>
      <Typography variant="strong" selectable>
        {relayUrl}
      </Typography>
      <Notice icon="key-outline" body={t('lockers.shownOnce')} />
      <Button
        variant="outline"
        icon="content-copy"
        label={t('lockers.copy')}
        onPress={() => device.system.share(relayUrl)}
      />
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
