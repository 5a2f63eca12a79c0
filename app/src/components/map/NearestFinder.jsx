import { lockerText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocateMe, usePermissions } from '../../queries/device';
import { nearestLocker } from '../../utils/mapPins';
import { FlagPill } from '../beach/FlagPill';
import { NotLocatedNotice } from '../permissions/NotLocatedNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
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
            <Typography variant="small">
              {t('common.away', { distanceM: locker.distanceM })}
            </Typography>
          </Row>
          <View>
            <Typography variant="heading" numberOfLines={2}>
              {lockerText(locker)}
            </Typography>
            <Typography variant="small">
              {isOffline ? t('refusals.no_connection') : offerText(t, locker)}
            </Typography>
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
