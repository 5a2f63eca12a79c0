import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Screen } from '../Screen';
import { SettingsButton } from '../SettingsButton';
import { Spotlight } from '../Spotlight';

export function BlockedStep({ title, access, onRetry }) {
  const { t } = useTranslation();
  const cause = access === 'askable' ? 'denied' : access;
  return (
    <Screen title={title} footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <Spotlight
        icon="map-marker-off-outline"
        tone="gold"
        title={t(`permissions.${cause}.title`)}
        body={t(`permissions.${cause}.detail`)}>
        <SettingsButton />
      </Spotlight>
    </Screen>
  );
}
