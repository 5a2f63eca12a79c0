import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Button } from './Button';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

/** A day or a month, between buttons for the one before and the one after. */
export function PeriodStepper({ label, onStep, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <RoundButton
        repeats
        icon="chevron-left"
        label={t('common.earlier')}
        onPress={() => onStep(-1)}
      />
      {onPress ? (
        <Button grow variant="quiet" icon="calendar-outline" label={label} onPress={onPress} />
      ) : (
        <Typography variant="action">{label}</Typography>
      )}
      <RoundButton
        repeats
        icon="chevron-right"
        label={t('common.later')}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
