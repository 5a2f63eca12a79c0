import { useTranslation } from 'react-i18next';

import { useUiState } from '../../stores/services';
import { errorText, inPhoneZone } from '../../utils/texts';
import { Notice } from './Notice';

/** Says how old a query's data is, while it cannot be fetched again. */
export function OutdatedNotice({ query }) {
  const { t } = useTranslation();
  const isOnline = useUiState((state) => state.isOnline);
  if (!query.data || (isOnline && !query.error)) return null;

  const at = inPhoneZone(query.dataUpdatedAt);
  return (
    <Notice
      tone="neutral"
      icon="wifi-off"
      title={query.error ? errorText(t, query.error) : t('common.offline')}
      body={query.dataUpdatedAt ? t('common.asOf', { at }) : t('common.asSaved')}
    />
  );
}
