import { clockText, dayText, refusalText, RENTAL_HOURS, weekdayText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { QueryStatus } from '../ui/QueryStatus';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

const SHOWN_AT_FIRST = 12;

export function SlotPicker({ choice }) {
  const { t, i18n } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { query, days, day, hours, slot } = choice;
  if (!day) return <QueryStatus query={query} />;

  const slots = showsAll ? day.slots : day.slots.slice(0, SHOWN_AT_FIRST);
  const notNow = day === days[0] && query.data.startNowRefusal;
  return (
    <>
      <Typography variant="heading">{t('locker.when')}</Typography>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.days}
        contentContainerStyle={styles.dayRow}>
        {days.map(({ date }, index) => (
          <Chip
            key={date}
            aria-label={dayText(date, i18n.language)}
            caption={index === 0 ? t('time.today') : weekdayText(date, i18n.language)}
            label={Number(date.slice(8))}
            selected={date === day.date}
            onPress={() => choice.pickDate(date)}
          />
        ))}
      </ScrollView>
      <Row>
        {RENTAL_HOURS.map((count) => (
          <Chip
            key={count}
            style={styles.third}
            label={t('locker.hours', { count })}
            selected={count === hours}
            onPress={() => choice.pickHours(count)}
          />
        ))}
      </Row>
      {notNow && (
        <Typography variant="small">
          {t('locker.notNow', { reason: refusalText(t, notNow) })}
        </Typography>
      )}
      <Row>
        {slots.map(({ key, isNow, startAt }) => (
          <Chip
            key={key}
            style={styles.third}
            label={isNow ? t('locker.startNow') : clockText(startAt, i18n.language)}
            selected={key === slot?.key}
            onPress={() => choice.pickSlot(key)}
          />
        ))}
      </Row>
      {slots.length === 0 && <Typography centered>{t('locker.dayFull')}</Typography>}
      {slots.length < day.slots.length && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('locker.later')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexGrow: 0, marginHorizontal: -space.side },
  dayRow: { gap: space.sm, paddingHorizontal: space.side },
  third: { minWidth: '30%' },
});
