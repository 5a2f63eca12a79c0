import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { inPhoneZone, momentText } from '../../utils/texts';
import { Notice } from '../ui/Notice';

export function OfflineNotice({ asOf }) {
  const { t } = useTranslation();
  const moment = useClockValue((now) => momentText(t, inPhoneZone(asOf), now));
  return (
    <Notice
      tone="neutral"
      icon="wifi-off"
      title={t('common.offline')}
      body={t('map.asOf', { moment })}
    />
  );
}
