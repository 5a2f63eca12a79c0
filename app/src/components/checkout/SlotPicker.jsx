import { dayText, refusalText, RENTAL_HOURS, weekdayText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { Grid } from '../ui/Grid';
import { Notice } from '../ui/Notice';
import { ButtonShapes } from '../ui/Placeholder';
import { QueryStatus } from '../ui/QueryStatus';
import { Row } from '../ui/Row';
import { ScrollRow } from '../ui/ScrollRow';
import { StartTimeCard } from './StartTimeCard';

/** Takes what `useSlotChoice` returns. Its children are what to do if "Start now" is refused. */
export function SlotPicker({ choice, children }) {
  const { t, i18n } = useTranslation();
  const { query, days, day, hours, slot, isNow } = choice;
  if (!day) {
    return (
      <QueryStatus
        query={query}
        shapes={[5, 3, 2].map((count) => (
          <ButtonShapes key={count} count={count} />
        ))}
      />
    );
  }

  const isToday = day === days[0];
  const { startNowRefusal } = query.data;
  return (
    <>
      <ScrollRow>
        {days.map(({ date }, index) => (
          <Chip
            key={date}
            aria-label={dayText(date, i18n.language)}
            caption={index === 0 ? t('time.today') : weekdayText(date, i18n.language)}
            label={Number(date.slice(8))}
            selected={date === day.date}
            onPress={() => choice.pickDate(index === 0 ? null : date)}
          />
        ))}
      </ScrollRow>
      <Row>
        {RENTAL_HOURS.map((count) => (
          <Chip
            key={count}
            label={t('locker.hours', { count })}
            selected={count === hours}
            onPress={() => choice.pickHours(count)}
          />
        ))}
      </Row>
      {isToday && startNowRefusal && (
        <Notice
          icon="clock-alert-outline"
          title={t('locker.notNow')}
          body={refusalText(t, startNowRefusal)}>
          {children}
        </Notice>
      )}
      {isToday && !startNowRefusal && (
        <Grid>
          <Chip
            label={t('locker.startNow')}
            selected={isNow}
            onPress={() => choice.pickDate(null)}
          />
          <Chip
            label={t('locker.later')}
            selected={!isNow}
            onPress={() => choice.pickDate(day.date)}
          />
        </Grid>
      )}
      {!isNow && <StartTimeCard slots={day.slots} chosen={slot} onPick={choice.pickStart} />}
    </>
  );
}
