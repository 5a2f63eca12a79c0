import { isWeakFix, MINUTE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { useRental, useServices, useShell } from '../../hooks/useServices';
import { useTimed } from '../../hooks/useTimed';
import { Notice } from '../Notice';
import { SettingsButton } from '../SettingsButton';

/** Whatever weakens the phone's watch over the renter. */
export function GuardNotices() {
  const { t } = useTranslation();
  const { tracker } = useServices();
  const permissions = usePermissions();
  const isGuarded = useRental((rental) => rental.isGuarded);
  const isOnline = useShell((shell) => shell.isOnline);
  const isWeak = useTimed((now) => {
    const { fix } = tracker.store.getState().range;
    return Boolean(fix) && (isWeakFix(fix) || now - fix.at > 2 * MINUTE);
  });
  if (!permissions) return null;

  return (
    <>
      {isGuarded === false && (
        <Notice
          tone="red"
          icon="map-marker-off-outline"
          title={t('water.controlOff')}
          body={t(permissions.location === 'granted' ? 'water.onlyOnScreen' : 'water.noLocation')}>
          <SettingsButton />
        </Notice>
      )}
      {permissions.notifications !== 'granted' && (
        <Notice icon="bell-off-outline" title={t('water.muted')} body={t('water.mutedDetail')}>
          <SettingsButton />
        </Notice>
      )}
      {isWeak && (
        <Notice icon="crosshairs-question" title={t('water.weak')} body={t('water.weakDetail')} />
      )}
      {!isOnline && (
        <Notice
          tone="grey"
          icon="wifi-off"
          title={t('water.offline')}
          body={t('water.offlineDetail')}
        />
      )}
    </>
  );
}
