import { dayText, moneyText, monthText } from '@paddlehatch/rules';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayBars } from '../../components/operator/DayBars';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DividedList } from '../../components/ui/DividedList';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListItem } from '../../components/ui/ListItem';
import { OutdatedNotice } from '../../components/ui/OutdatedNotice';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { CardShapes } from '../../components/ui/Placeholder';
import { QueryStatus } from '../../components/ui/QueryStatus';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { Typography } from '../../components/ui/Typography';
import { useClockValue } from '../../hooks/useClockValue';
import { useMailTakings, useTakings } from '../../queries/takings';
import { useServices } from '../../stores/services';
import { joinWithDots, phoneDateOf } from '../../utils/texts';

export function TakingsScreen() {
  const { t, i18n } = useTranslation();
  const { uiStore } = useServices();
  const today = useClockValue(phoneDateOf);
  const [month, setMonth] = useState(today.slice(0, 7));
  const query = useTakings(month);
  const mail = useMailTakings({ onSuccess: () => uiStore.showToast(t('takings.mailed')) });
  const currencies = query.data?.currencies;

  const footer = currencies?.length > 0 && (
    <>
      <ErrorNotice error={mail.error} />
      <Button
        icon="email-outline"
        label={t('takings.mail')}
        busy={mail.isPending}
        onPress={() => mail.mutate(month)}
      />
    </>
  );

  return (
    <Screen title={t('takings.title')} onRefresh={query.refetch} footer={footer}>
      <PeriodStepper
        label={monthText(month, i18n.language)}
        onStep={(months) => setMonth(lightFormat(addMonths(parseISO(month), months), 'yyyy-MM'))}
      />
      <OutdatedNotice query={query} />
      {!currencies && <QueryStatus query={query} shapes={<CardShapes count={2} rows={3} />} />}
      {currencies?.length === 0 && <StatusView icon="chart-bar" title={t('takings.empty')} />}
      {currencies?.map((takings) => (
        <TakingsCards key={takings.currency} takings={takings} today={today} />
      ))}
    </Screen>
  );
}

function TakingsCards({ takings, today }) {
  const { t, i18n } = useTranslation();
  const { currency, amountCents, paidCents, rentals, days, beaches } = takings;
  const money = (cents) => moneyText({ amountCents: cents, currency }, i18n.language);
  const bars = days.map((day) => ({
    value: day.amountCents,
    label: joinWithDots(dayText(day.date, i18n.language), money(day.amountCents)),
    isMarked: day.date === today,
  }));

  return (
    <>
      <Card>
        <View accessible>
          <Typography variant="figure">{money(amountCents)}</Typography>
          <Typography variant="small">
            {joinWithDots(
              t('takings.paidLess', {
                paid: money(paidCents),
                refunded: money(paidCents - amountCents),
              }),
              t('takings.rentals', { count: rentals }),
            )}
          </Typography>
        </View>
        <DayBars bars={bars} />
      </Card>
      <Card>
        <DividedList>
          {beaches.map((beach) => (
            <ListItem
              key={beach.id}
              icon="beach"
              title={beach.name}
              detail={t('takings.rentals', { count: beach.rentals })}
              end={<Typography variant="strong">{money(beach.amountCents)}</Typography>}
            />
          ))}
        </DividedList>
      </Card>
    </>
  );
}
