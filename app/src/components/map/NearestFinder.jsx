import { lockerText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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

/** The two ways to find a locker, and the card of the one that "Nearest" finds. */
export function NearestFinder({ lockers, isOffline, onFound, onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <Row apart>
        <Button
          variant="outline"
          icon="qrcode-scan"
          label={t('map.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
        <Button
          variant="outline"
          icon="crosshairs-gps"
          label={t('map.nearest')}
          busy={locate.isPending}
          onPress={mustExplain ? () => setIsExplaining(true) : find}
        />
      </Row>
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
