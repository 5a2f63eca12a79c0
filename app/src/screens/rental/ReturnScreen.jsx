import { itemsReportedMissing, KIT_ITEMS } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KitDrawing } from '../../components/drawings/KitDrawing';
import { KitProblemItem } from '../../components/report/KitProblemItem';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { DividedList } from '../../components/ui/DividedList';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';
import { useBooking } from '../../queries/bookings';

export function ReturnScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const { data: booking } = useBooking(bookingId);
  const [ticked, setTicked] = useState({});
  useLeaveWhenEnded(booking);

  const expected = KIT_ITEMS.filter((item) => !itemsReportedMissing(booking).includes(item));
  const footer = (
    <Button
      icon="lock-open-variant-outline"
      label={t('return.open')}
      disabledReason={!expected.every((item) => ticked[item]) && t('refusals.items_unaccounted')}
      onPress={() => navigation.navigate('Unlock', { bookingId, purpose: 'return' })}
    />
  );

  return (
    <Screen title={t('return.title')} footer={footer}>
      <PageTitle title={t('return.question')} lead={t('return.lead')} />
      <Card>
        <DividedList>
          {expected.map((item) => (
            <ListItem
              key={item}
              role="checkbox"
              aria-checked={Boolean(ticked[item])}
              picture={<KitDrawing item={item} size={48} />}
              title={t(`kit.${item}.name`)}
              end={<Checkbox checked={ticked[item]} />}
              onPress={() => setTicked({ ...ticked, [item]: !ticked[item] })}
            />
          ))}
          <KitProblemItem booking={booking} />
        </DividedList>
      </Card>
      <Notice tone="info" icon="bag-personal-outline" body={t('return.belongings')} />
    </Screen>
  );
}
