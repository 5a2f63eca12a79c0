import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../queries/device';
import { Notice } from '../ui/Notice';
import { SettingsButton } from './SettingsButton';

export function NotLocatedNotice() {
  const { t } = useTranslation();
  const isAllowed = usePermissions()?.location === 'granted';
  return (
    <Notice
      icon="crosshairs-question"
      body={t(isAllowed ? 'refusals.no_fix' : 'permissions.locationOff')}>
      {!isAllowed && <SettingsButton />}
    </Notice>
  );
}
