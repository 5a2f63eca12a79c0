import { KIT_ITEMS, kitWithout, missingItems, reportFields } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { KitDrawing } from '../../components/drawings/KitDrawing';
import { ReportTextField } from '../../components/report/ReportTextField';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { DividedList } from '../../components/ui/DividedList';
import { GuardedButton } from '../../components/ui/GuardedButton';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useBooking } from '../../queries/bookings';

const reportSchema = z.object({ text: reportFields.text });

export function ReturnScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const [items, setItems] = useState(kitWithout(KIT_ITEMS));
  const [isReporting, setIsReporting] = useState(false);
  const form = useSchemaForm(reportSchema, { text: '' });
  useLeaveWhenEnded(useBooking(bookingId).data);

  const missing = missingItems(items);
  const isComplete = missing.length === 0;

  function openDoor(report) {
    setIsReporting(false);
    navigation.navigate('Unlock', {
      bookingId,
      purpose: 'startReturn',
      request: { items, report },
    });
  }

  const footer = (
    <GuardedButton
      icon="lock-open-variant-outline"
      label={t('return.open')}
      obstacle={!isComplete && t('refusals.items_unaccounted')}
      onPress={openDoor}
    />
  );
  return (
    <Screen title={t('return.title')} footer={footer}>
      <PageTitle title={t('return.question')} lead={t('return.lead')} />
      <Card>
        <DividedList>
          {KIT_ITEMS.map((item) => (
            <ListItem
              key={item}
              role="checkbox"
              aria-checked={items[item]}
              picture={<KitDrawing item={item} size={48} />}
              title={t(`kit.${item}.name`)}
              end={<Checkbox checked={items[item]} />}
              onPress={() => setItems({ ...items, [item]: !items[item] })}
            />
          ))}
        </DividedList>
      </Card>
      {isComplete ? (
        <Notice tone="info" icon="bag-personal-outline" body={t('return.belongings')} />
      ) : (
        <Button
          variant="quiet"
          icon="magnify"
          label={t('return.somethingMissing')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && (
        <Sheet
          title={t('return.somethingMissing')}
          onClose={() => setIsReporting(false)}
          footer={
            <Button label={t('return.reportAndOpen')} onPress={form.handleSubmit(openDoor)} />
          }>
          <Notice
            icon="magnify"
            title={missing.map((item) => t(`kit.${item}.name`)).join(', ')}
            body={t('return.unticked')}
          />
          <ReportTextField control={form.control} />
        </Sheet>
      )}
    </Screen>
  );
}
