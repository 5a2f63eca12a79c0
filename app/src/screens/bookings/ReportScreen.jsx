import { REPORT_CATEGORIES, reportFields } from '@paddlehatch/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { KitDrawing } from '../../components/drawings/KitDrawing';
import { CategoryField } from '../../components/report/CategoryField';
import { PhotoField } from '../../components/report/PhotoField';
import { ReportTextField } from '../../components/report/ReportTextField';
import { Card } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListItem } from '../../components/ui/ListItem';
import { useRequestId } from '../../hooks/useRequestId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useBooking } from '../../queries/bookings';
import { useSendReport } from '../../queries/reports';
import { useServices } from '../../stores/services';

const ITEM_CATEGORIES = ['missing_item', 'damage'];
const schema = z.object({ ...reportFields, photo: z.object({ base64: z.string() }).nullable() });

export function ReportScreen({ route }) {
  const { bookingId, category = null, item } = route.params;
  const { t } = useTranslation();
  const { uiStore } = useServices();
  const { data: booking } = useBooking(bookingId);
  const [requestId, renewRequestId] = useRequestId();

  const form = useSchemaForm(schema, { category, text: '', photo: null });
  const send = useSendReport({ onSuccess: () => uiStore.showToast(t('report.sent')) });

  // The server keeps the first report that it gets under an id, so an edit needs a new one.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: renewRequestId }),
    [form, renewRequestId],
  );

  function submit({ photo, ...report }) {
    send.mutate({
      ...report,
      requestId,
      bookingId,
      items: item ? [item] : [],
      photo: photo?.base64,
    });
  }

  return (
    <FormScreen
      title={t('report.title')}
      label={t('report.send')}
      form={form}
      save={send}
      onSubmit={submit}>
      <Card title={t('report.about')}>
        {item && <ListItem picture={<KitDrawing item={item} />} title={t(`kit.${item}.name`)} />}
        <CategoryField
          control={form.control}
          categories={item ? ITEM_CATEGORIES : REPORT_CATEGORIES}
          emergencyPhone={booking?.beach.emergencyPhone}
        />
      </Card>
      <Card>
        <ReportTextField control={form.control} />
        <PhotoField control={form.control} />
      </Card>
    </FormScreen>
  );
}
