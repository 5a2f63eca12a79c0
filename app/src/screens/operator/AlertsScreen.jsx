import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { Frame } from '../../components/Frame';
import { AlertNotice } from '../../components/operator/AlertNotice';
import { Spotlight } from '../../components/Spotlight';
import { useOperatorList } from '../../hooks/useOperator';

export function AlertsScreen() {
  const { t } = useTranslation();
  const query = useOperatorList('alerts');
  return (
    <Frame title={t('operator.alerts')}>
      <CardList
        query={query}
        empty={<Spotlight icon="bell-check-outline" tone="green" title={t('operator.noAlerts')} />}
        renderCard={(alert) => <AlertNotice key={alert.id} alert={alert} />}
      />
    </Frame>
  );
}
