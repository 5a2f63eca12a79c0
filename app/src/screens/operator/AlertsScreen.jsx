import { useTranslation } from 'react-i18next';

import { AlertNotice } from '../../components/operator/AlertNotice';
import { CardList } from '../../components/ui/CardList';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { useOpenAlerts } from '../../queries/alerts';

export function AlertsScreen() {
  const { t } = useTranslation();
  const query = useOpenAlerts();
  return (
    <ScreenLayout title={t('operator.alerts')}>
      <CardList
        query={query}
        empty={
          <StatusView icon="bell-check-outline" tone="success" title={t('operator.noAlerts')} />
        }
        cardShape={{ hasIcons: true, buttons: 2 }}
        renderCard={(alert) => <AlertNotice key={alert.id} alert={alert} />}
      />
    </ScreenLayout>
  );
}
