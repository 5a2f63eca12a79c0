import { REPORT_CATEGORIES, reportFields } from '@paddlehatch/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { KitDrawing } from '../../components/drawings/KitDrawing';
import { FactRow } from '../../components/FactRow';
import { FormScreen } from '../../components/FormScreen';
import { CategoryField } from '../../components/report/CategoryField';
import { PhotoField } from '../../components/report/PhotoField';
import { ReportTextField } from '../../components/report/ReportTextField';
import { useBooking } from '../../hooks/useBookings';
import { useRequestId } from '../../hooks/useRequestId';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';

const ITEM_CATEGORIES = ['missing_item', 'damage'];
const schema = z.object({ ...reportFields, photo: z.object({ base64: z.string() }).nullable() });

export function ReportScreen({ route }) {
  const { bookingId, category = null, item } = route.params;
  const { t } = useTranslation();
  const { api, serverData, shell } = useServices();
  const { data: booking } = useBooking(bookingId);
  const requestIdFor = useRequestId();

  const form = useSchemaForm(schema, { category, text: '', photo: null });
  const send = useMutation({
    mutationFn: ({ photo, ...report }) =>
      api.bookings.report({
        ...report,
        requestId: requestIdFor([report, photo]),
        bookingId,
        items: item ? [item] : [],
        photo: photo?.base64,
      }),
    onSuccess() {
      serverData.refetch('bookings');
      shell.showToast(t('report.sent'));
    },
  });

  return (
    <FormScreen title={t('report.title')} label={t('report.send')} form={form} save={send}>
      <Card title={t('report.about')}>
        {item && <FactRow picture={<KitDrawing item={item} />} title={t(`kit.${item}.name`)} />}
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
