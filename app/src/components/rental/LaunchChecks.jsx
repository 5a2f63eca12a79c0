import { useTranslation } from 'react-i18next';

import { useBatteryLevel } from '../../queries/device';
import { useServices } from '../../stores/services';
import { Icon } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';

const LOW_BATTERY = 0.3;

export function LowBatteryNotice() {
  const { t } = useTranslation();
  const level = useBatteryLevel();
  if (level === null || level >= LOW_BATTERY) return null;
  return (
    <Notice
      icon="battery-alert-variant-outline"
      title={t('checks.lowBattery', { percent: Math.round(100 * level) })}
      body={t('checks.lowBatteryDetail')}
    />
  );
}

export function SoundTestItem() {
  const { t } = useTranslation();
  const { voice } = useServices();
  return (
    <ListItem
      icon="volume-high"
      title={t('checks.soundTest')}
      detail={t('checks.soundTestDetail')}
      end={<Icon name="play-circle-outline" />}
      onPress={() => voice.announce('warning', t('checks.soundTestSpoken'))}
    />
  );
}
