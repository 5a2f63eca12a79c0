import { KIT_ITEMS, kitWithout, missingItems, reportFields } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divided } from '../../components/Divided';
import { KitDrawing } from '../../components/drawings/KitDrawing';
import { FactRow } from '../../components/FactRow';
import { GuardedButton } from '../../components/GuardedButton';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { ReportTextField } from '../../components/report/ReportTextField';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Tick } from '../../components/Tick';
import { useBooking } from '../../hooks/useBookings';
import { useLeaveWhenEnded } from '../../hooks/useLeaveWhenEnded';
import { useSchemaForm } from '../../hooks/useSchemaForm';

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
        <Divided>
          {KIT_ITEMS.map((item) => (
            <FactRow
              key={item}
              role="checkbox"
              aria-checked={items[item]}
              picture={<KitDrawing item={item} size={48} />}
              title={t(`kit.${item}.name`)}
              end={<Tick checked={items[item]} />}
              onPress={() => setItems({ ...items, [item]: !items[item] })}
            />
          ))}
        </Divided>
      </Card>
      {isComplete ? (
        <Notice tone="navy" icon="bag-personal-outline" body={t('return.belongings')} />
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
