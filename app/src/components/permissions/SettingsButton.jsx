import { useTranslation } from 'react-i18next';

import { useServices } from '../../stores/services';
import { Button } from '../ui/Button';

export function SettingsButton({ variant = 'outline' }) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Button
      variant={variant}
      icon="cog-outline"
      label={t('permissions.openSettings')}
      onPress={device.system.openSettings}
    />
  );
}
