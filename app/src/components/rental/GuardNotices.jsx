import { isWeakFix, MINUTE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { askForPermissions, usePermissions } from '../../hooks/usePermissions';
import { useRental, useServices, useShell } from '../../hooks/useServices';
import { useTimed } from '../../hooks/useTimed';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SettingsButton } from '../SettingsButton';

/** Whatever weakens the phone's watch over the renter. */
export function GuardNotices() {
  const { t } = useTranslation();
  const services = useServices();
  const permissions = usePermissions();
  const isGuarded = useRental((rental) => rental.isGuarded);
  const isOnline = useShell((shell) => shell.isOnline);
  const isWeak = useTimed((now) => {
    const { fix } = services.tracker.store.getState().range;
    return Boolean(fix) && (isWeakFix(fix) || now - fix.at > 2 * MINUTE);
  });
  if (!permissions) return null;

  // Settings has no row for a permission that was never asked for, as after a reinstall.
  const wayToAllow = (access) =>
    access === 'askable' ? (
      <Button
        variant="outline"
        label={t('permissions.allow')}
        onPress={() => askForPermissions(services)}
      />
    ) : (
      <SettingsButton />
    );
  const canLocate = permissions.location === 'granted';

  return (
    <>
      {isGuarded === false && (
        <Notice
          tone="red"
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
          tone="grey"
          icon="wifi-off"
          title={t('water.offline')}
          body={t('water.offlineDetail')}
        />
      )}
    </>
  );
}
