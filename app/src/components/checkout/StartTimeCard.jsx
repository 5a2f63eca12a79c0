import { clockText, hourText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { DividedList } from '../ui/DividedList';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

const QUARTERS = ['00', '15', '30', '45'];

const hourOf = ({ startAt }) => Number(startAt.slice(11, 13));

/** One day's free starts: first the hour, and then the quarter. */
export function StartTimeCard({ slots, chosen, onPick }) {
  const { t, i18n } = useTranslation();
  if (slots.length === 0) return <Typography centered>{t('locker.dayFull')}</Typography>;

  const firstHour = hourOf(slots[0]);
  const hours = Array.from(
    { length: hourOf(slots.at(-1)) - firstHour + 1 },
    (_, index) => firstHour + index,
  );

  function chip({ label, slot, selected }) {
    return (
      <Chip
        key={label}
        style={styles.chip}
        label={label}
        selected={selected}
        disabled={!slot}
        onPress={() => onPick(slot.startAt)}
      />
    );
  }

  function hourChip(hour) {
    const slot = slots.find((each) => hourOf(each) === hour);
    return chip({
      label: hourText(hour, i18n.language),
      slot,
      selected: Boolean(chosen) && hourOf(chosen) === hour,
    });
  }

  function quarterChip(quarter) {
    const wallClock = `${chosen.startAt.slice(0, 13)}:${quarter}:00`;
    const slot = slots.find(({ startAt }) => startAt.startsWith(wallClock));
    return chip({ label: clockText(wallClock, i18n.language), slot, selected: slot === chosen });
  }

  return (
    <Card>
      <DividedList>
        <Row>{hours.map(hourChip)}</Row>
        {chosen && <Row>{QUARTERS.map(quarterChip)}</Row>}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 0, minWidth: '22.3%', paddingHorizontal: space.xs },
});
