import { dateText } from '@paddlehatch/rules';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../stores/services';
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

/** Its dates are YYYY-MM-DD. */
export function DayPicker({ value, onChange }) {
  const { i18n } = useTranslation();
  const { DatePicker } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);

  function pick(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PeriodStepper
        label={dateText(value, i18n.language)}
        onStep={(days) => pick(lightFormat(addDays(parseISO(value), days), 'yyyy-MM-dd'))}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <DatePicker value={value} onPick={pick} onDismiss={() => setIsOpen(false)} />}
    </>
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
