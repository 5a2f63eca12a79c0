import { useTranslation } from 'react-i18next';

import { SettingsButton } from '../../components/permissions/SettingsButton';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';

export function LocationBlockedView({ title, access, onRetry }) {
  const { t } = useTranslation();
  const cause = access === 'askable' ? 'denied' : access;
  return (
    <Screen title={title} footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <StatusView
        icon="map-marker-off-outline"
        tone="warning"
        title={t(`permissions.${cause}.title`)}
        body={t(`permissions.${cause}.detail`)}>
        <SettingsButton />
      </StatusView>
    </Screen>
  );
}
