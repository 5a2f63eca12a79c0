import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import { Button } from './Button';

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
