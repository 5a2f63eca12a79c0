import { closureInput } from '@paddlehatch/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { DayPicker } from '../../components/ui/DayPicker';
import { Field } from '../../components/ui/Field';
import { FieldError } from '../../components/ui/FieldError';
import { FormScreen } from '../../components/ui/FormScreen';
import { PageTitle } from '../../components/ui/PageTitle';
import { useClockValue } from '../../hooks/useClockValue';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSetClosure } from '../../queries/beaches';
import { phoneDateOf } from '../../utils/texts';

export function ClosureScreen({ route }) {
  const { beach } = route.params;
  const { t } = useTranslation();
  const today = useClockValue(phoneDateOf);
  const form = useSchemaForm(
    closureInput,
    beach.closure?.until >= today ? beach.closure : { from: today, until: today, reason: '' },
  );
  const save = useSetClosure(beach.id);

  // The server refuses the first try with the number of bookings that would be cancelled.
  const count = save.error?.values?.bookings;
  const saveWithoutCount = { ...save, error: count ? null : save.error };

  return (
    <FormScreen
      title={t('closure.title')}
      label={t('closure.confirm')}
      form={form}
      save={saveWithoutCount}>
      <PageTitle title={beach.name} lead={t('closure.lead')} />
      <DayField control={form.control} name="from" label={t('closure.firstDay')} />
      <DayField control={form.control} name="until" label={t('closure.lastDay')} />
      <Card>
        <Field control={form.control} name="reason" label={t('closure.reason')} />
      </Card>
      {count > 0 && (
        <ConfirmSheet
          title={t('closure.booked', { count })}
          body={t('closure.bookedDetail')}
          label={t('closure.refundAndClose')}
          variant="danger"
          action={saveWithoutCount}
          onConfirm={() => save.mutate({ ...save.variables, bookings: count })}
          onClose={save.reset}
        />
      )}
    </FormScreen>
  );
}

function DayField({ control, name, label }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Card title={label}>
      <DayPicker value={field.value} onChange={field.onChange} />
      <FieldError error={fieldState.error} />
    </Card>
  );
}
