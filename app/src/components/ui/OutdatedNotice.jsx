import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useUiState } from '../../stores/services';
import { errorText, inPhoneZone, momentText } from '../../utils/texts';
import { Notice } from './Notice';

/** Says how old a query's data is, while it cannot be fetched again. */
export function OutdatedNotice({ query }) {
  const { t } = useTranslation();
  const isOnline = useUiState((state) => state.isOnline);
  const moment = useClockValue((now) => momentText(t, inPhoneZone(query.dataUpdatedAt), now));
  if (!query.data || (isOnline && !query.error)) return null;

  return (
    <Notice
      tone="neutral"
      icon="wifi-off"
      title={query.error ? errorText(t, query.error) : t('common.offline')}
      body={query.dataUpdatedAt ? t('common.asOf', { moment }) : t('common.asSaved')}
    />
  );
}
