import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { inPhoneZone, momentText } from '../../utils/texts';
import { Notice } from '../Notice';

export function OfflineNotice({ asOf }) {
  const { t } = useTranslation();
  const moment = useTimed((now) => momentText(t, inPhoneZone(asOf), now));
  return (
    <Notice
      tone="grey"
      icon="wifi-off"
      title={t('common.offline')}
      body={t('map.asOf', { moment })}
    />
  );
}
