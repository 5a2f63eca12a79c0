import { useTranslation } from 'react-i18next';

import { errorText } from '../../utils/texts';
import { Button } from './Button';
import { Placeholder } from './Placeholder';
import { StatusView } from './StatusView';

/** Stands in for a query that has no data: it is loading, offline or has failed. */
export function QueryStatus({ query, shapes }) {
  const { t } = useTranslation();
  if (!query.error && shapes) return <Placeholder>{shapes}</Placeholder>;
  if (!query.error) return <StatusView title={t('common.loading')} />;

  const isOffline = query.error.code === 'no_connection';
  return (
    <StatusView
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.offline' : 'common.notLoaded')}
      body={errorText(t, query.error)}>
      <Button variant="outline" label={t('common.tryAgain')} onPress={query.refetch} />
    </StatusView>
  );
}
