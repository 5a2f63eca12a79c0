import { isWeakFix, MINUTE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useAskForPermissions, usePermissions } from '../../queries/device';
import { useRental, useServices, useUiState } from '../../stores/services';
import { SettingsButton } from '../permissions/SettingsButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Whatever weakens the phone's watch over the renter. */
export function TrackingNotices() {
  const { t } = useTranslation();
  const services = useServices();
  const askForPermissions = useAskForPermissions();
  const permissions = usePermissions();
  const hasBackgroundTracking = useRental((rental) => rental.hasBackgroundTracking);
  const isOnline = useUiState((state) => state.isOnline);
  const isWeak = useClockValue((now) => {
    const { fix } = services.tracker.store.getState().range;
    return Boolean(fix) && (isWeakFix(fix) || now - fix.at > 2 * MINUTE);
  });
  if (!permissions) return null;

  // Settings has no row for a permission that was never asked for, as after a reinstall.
  const wayToAllow = (access) =>
    access === 'askable' ? (
      <Button variant="outline" label={t('permissions.allow')} onPress={askForPermissions} />
    ) : (
      <SettingsButton />
    );
  const canLocate = permissions.location === 'granted';

  return (
    <>
      {hasBackgroundTracking === false && (
        <Notice
          tone="danger"
          icon="map-marker-off-outline"
          title={t('water.controlOff')}
          body={t(canLocate ? 'water.onlyOnScreen' : 'water.noLocation')}>
          {wayToAllow(canLocate ? permissions.background : permissions.location)}
        </Notice>
      )}
      {permissions.notifications !== 'granted' && (
        <Notice icon="bell-off-outline" title={t('water.muted')} body={t('water.mutedDetail')}>
          {wayToAllow(permissions.notifications)}
        </Notice>
      )}
      {isWeak && (
        <Notice icon="crosshairs-question" title={t('water.weak')} body={t('water.weakDetail')} />
      )}
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="wifi-off"
          title={t('water.offline')}
          body={t('water.offlineDetail')}
        />
      )}
    </>
  );
}
