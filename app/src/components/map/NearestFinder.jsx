import { lockerText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocateMe } from '../../hooks/useLocateMe';
import { usePermissions } from '../../hooks/usePermissions';
import { nearestLocker } from '../../utils/mapPins';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Copy } from '../Copy';
import { FlagPill } from '../FlagPill';
import { NotLocatedNotice } from '../NotLocatedNotice';
import { Row } from '../Row';
import { offerText } from './availability';

/** The "Nearest" button, and the card of the locker that it finds. */
export function NearestFinder({ lockers, isOffline, onFound, onChoose }) {
  const { t } = useTranslation();
  const mustExplain = usePermissions()?.location === 'askable';
  const [isExplaining, setIsExplaining] = useState(false);
  const locate = useLocateMe((position) => onFound(nearestLocker(lockers, position)));
  const locker = locate.data && nearestLocker(lockers, locate.data);

  function find() {
    setIsExplaining(false);
    locate.mutate();
  }

  return (
    <>
      <View style={styles.button}>
        <Button
          variant="outline"
          icon="crosshairs-gps"
          label={t('map.nearest')}
          busy={locate.isPending}
          onPress={mustExplain ? () => setIsExplaining(true) : find}
        />
      </View>
      {locate.data === null && <NotLocatedNotice />}
      {locker && (
        <Card>
          <Row apart>
            <FlagPill flag={locker.beach.flag} />
            <Copy variant="small">{t('common.away', { distanceM: locker.distanceM })}</Copy>
          </Row>
          <View>
            <Copy variant="heading" numberOfLines={2}>
              {lockerText(locker)}
            </Copy>
            <Copy variant="small">
              {isOffline ? t('refusals.no_connection') : offerText(t, locker)}
            </Copy>
          </View>
          <Button label={t('map.book')} disabled={isOffline} onPress={() => onChoose(locker)} />
        </Card>
      )}
      {isExplaining && (
        <ConfirmSheet
          title={t('map.nearestTitle')}
          body={t('map.nearestWhy')}
          label={t('common.continue')}
          action={locate}
          onConfirm={find}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
});
