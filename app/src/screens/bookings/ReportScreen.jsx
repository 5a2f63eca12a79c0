import { REPORT_CATEGORIES, reportFields } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryField } from '../../components/report/CategoryField';
import { KitProblemItem } from '../../components/report/KitProblemItem';
import { PhotoField, photoInput } from '../../components/report/PhotoField';
import { ReportTextField } from '../../components/report/ReportTextField';
import { Card } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/FormScreen';
import { useReportForm } from '../../hooks/useReportForm';
import { useBooking } from '../../queries/bookings';

const schema = z.object({ ...reportFields, photo: photoInput });
const KIT_CATEGORIES = ['damage', 'missing_item'];

export function ReportScreen({ navigation, route }) {
  const { bookingId, category = null } = route.params;
  const { t } = useTranslation();
  const { data: booking } = useBooking(bookingId);
  const report = useReportForm({
    name: 'report',
    bookingId,
    schema,
    defaultValues: { category, text: '', photo: null },
    toReport: (values) => values,
  });
  const { control } = report.form;

  // During a rental, all that is wrong with the kit goes through one form, which names the items.
  const hasKit = booking?.state === 'active';
  const categories = REPORT_CATEGORIES.filter((name) => !hasKit || !KIT_CATEGORIES.includes(name));

  return (
    <FormScreen title={t('report.title')} {...report}>
      {hasKit && (
        <Card>
          <KitProblemItem
            booking={booking}
            onPress={() => navigation.replace('KitProblem', { bookingId })}
          />
        </Card>
      )}
      <Card title={t('report.about')}>
        <CategoryField
          control={control}
          categories={categories}
          emergencyPhone={booking?.beach.emergencyPhone}
        />
      </Card>
      <Card>
        <ReportTextField control={control} />
        <PhotoField control={control} />
      </Card>
    </FormScreen>
  );
}
