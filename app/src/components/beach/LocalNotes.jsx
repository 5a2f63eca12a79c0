import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

export function LocalNotes({ beach }) {
  const { t } = useTranslation();
  if (!beach.notes) return null;
  return (
    <Notice
      tone="info"
      icon="map-marker-alert-outline"
      title={t('locker.localNotes')}
      body={beach.notes}
    />
  );
}
