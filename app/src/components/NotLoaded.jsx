import { useTranslation } from 'react-i18next';

import { failureText } from '../utils/texts';
import { Button } from './Button';
import { Spotlight } from './Spotlight';

/** Stands in for a query that has no data: it is loading, offline or has failed. */
export function NotLoaded({ query }) {
  const { t } = useTranslation();
  if (!query.error) return <Spotlight title={t('common.loading')} />;

  const isOffline = query.error.code === 'no_connection';
  return (
    <Spotlight
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone={isOffline ? 'grey' : 'red'}
      title={t(isOffline ? 'common.offline' : 'common.notLoaded')}
      body={failureText(t, query.error)}>
      <Button variant="outline" label={t('common.tryAgain')} onPress={query.refetch} />
    </Spotlight>
  );
}
