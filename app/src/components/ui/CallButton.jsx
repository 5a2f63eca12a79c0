import { useTranslation } from 'react-i18next';

import { useServices } from '../../stores/services';
import { Button } from './Button';

export function CallButton({ number, ...button }) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Button
      icon="phone"
      variant="outline"
      label={t('common.call', { number })}
      onPress={() => device.system.call(number)}
      {...button}
    />
  );
}
