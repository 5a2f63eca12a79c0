import { DOOR_WAIT_MS, SECOND } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimed } from '../../hooks/useTimed';
import { colors, radius, tones } from '../../theme';
import { Card } from '../Card';
import { FactRow } from '../FactRow';

export function DoorWaitCard({ deadlineAt }) {
  const { t } = useTranslation();
  const secondsLeft = useTimed((now) => Math.floor((Date.parse(deadlineAt) - now) / SECOND));
  const percentGone = Math.round(100 - (100 * secondsLeft * SECOND) / DOOR_WAIT_MS);

  return (
    <Card>
      <FactRow icon="door-open" title={t('return.waiting')} detail={t('return.waitingDetail')} />
      <View aria-hidden style={styles.track}>
        <View style={[styles.gone, { width: `${percentGone}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: tones.navy.tint },
  gone: { height: 8, backgroundColor: colors.navy },
});
