import { itemsReportedMissing, KIT_ITEMS } from '@paddlehatch/rules';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KitRow } from '../../components/drawings/KitRow';
import { KitProblemItem } from '../../components/report/KitProblemItem';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DividedList } from '../../components/ui/DividedList';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { useClockValue } from '../../hooks/useClockValue';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';
import { useBooking } from '../../queries/bookings';
import { useUiState } from '../../stores/services';
import { shortSpanText } from '../../utils/texts';

const OFFER_BREAK_OVER_MINUTES = 20;

/** Confirms that the kit goes in. Its `purpose` is 'return' or 'break'. */
export function ReturnScreen({ navigation, route }) {
  const { bookingId, purpose = 'return' } = route.params;
  const { t } = useTranslation();
  const { data: booking } = useBooking(bookingId);
  const isOnline = useUiState((state) => state.isOnline);
  const minutesLeft = useClockValue((now) =>
    differenceInMinutes(booking.endAt, now, { roundingMethod: 'ceil' }),
  );
  const [ticked, setTicked] = useState([]);
  useLeaveWhenEnded(booking);

  const expected = KIT_ITEMS.filter((item) => !itemsReportedMissing(booking).includes(item));

  function toggle(item) {
    setTicked(ticked.includes(item) ? ticked.filter((other) => other !== item) : [...ticked, item]);
  }

  function tickAllAndOpen() {
    setTicked(expected);
    navigation.navigate('Unlock', { bookingId, purpose });
  }

  const footer = (
    <Button
      icon="lock-open-variant-outline"
      label={t(expected.length < KIT_ITEMS.length ? 'return.openForRest' : `${purpose}.open`)}
      onPress={tickAllAndOpen}
    />
  );

  return (
    <Screen title={t(`${purpose}.title`)} footer={footer}>
      <PageTitle title={t(`${purpose}.question`)} lead={t(`${purpose}.lead`)} />
      {!isOnline && (
        <Notice icon="wifi-off" title={t('water.offline')} body={t('unlock.keepKit')} />
      )}
      <Card>
        <DividedList>
          <KitRow items={expected} ticked={ticked} onToggle={toggle} />
          <KitProblemItem booking={booking} />
        </DividedList>
      </Card>
      {purpose === 'return' && !booking.returning && minutesLeft > OFFER_BREAK_OVER_MINUTES && (
        <Card>
          <ListItem
            icon="clock-outline"
            title={t('return.stillHave', { span: shortSpanText(t, minutesLeft) })}
            detail={t('return.givesUp')}
          />
          <Button
            variant="outline"
            icon="beach"
            label={t('return.breakInstead')}
            onPress={() => navigation.setParams({ purpose: 'break' })}
          />
        </Card>
      )}
      <Notice
        tone="info"
        icon="bag-personal-outline"
        title={t('return.emptyBag')}
        body={t('return.belongings')}
      />
    </Screen>
  );
}
