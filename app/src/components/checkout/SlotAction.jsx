import { moneyText, rentalPrice } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../hooks/useClockValue';
import { space } from '../../theme';
import { slotText } from '../../utils/texts';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

function obstacleOf({ locker, slot, isOffline }) {
  if (isOffline) return 'refusals.no_connection';
  if (locker.availability === 'closed') return 'refusals.locker_out_of_service';
  return slot ? null : 'locker.chooseTime';
}

export function SlotAction({ locker, choice, party, isOffline }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { slot, hours, query } = choice;

  const when = useClockValue(
    (now) => slot && (slot.isNow ? t('time.nowUntil', slot) : slotText(t, slot, now)),
  );
  const obstacle = obstacleOf({ locker, slot, isOffline });
  if (obstacle) return <Button label={t('locker.book')} disabledReason={t(obstacle)} />;

  const price = rentalPrice(locker.beach, hours);
  return (
    <Row>
      <View accessible style={styles.summary}>
        <Typography variant="action">{moneyText(price, i18n.language)}</Typography>
        <Typography variant="small">{when}</Typography>
      </View>
      <Button
        grow
        label={t('locker.book')}
        busy={query.isPlaceholderData}
        onPress={() => navigation.navigate('BookingConfirm', { locker, slot, hours, party })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingRight: space.md },
});
