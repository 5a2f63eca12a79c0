import {
  beachInput,
  currencyInput,
  DEFAULT_EMERGENCY_PHONE,
  DEFAULT_MAX_DISTANCE_M,
  readAmount,
  writeAmount,
} from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SiteFields, siteValues } from '../../components/operator/SiteFields';
import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { FormScreen } from '../../components/ui/FormScreen';
import { Grid } from '../../components/ui/Grid';
import { PhoneField } from '../../components/ui/PhoneField';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useBeach, useSaveBeach } from '../../queries/beaches';
import { useProfile } from '../../queries/profile';
import { useServices } from '../../stores/services';

const NEW_BEACH = {
  opensAt: '09:00',
  closesAt: '19:00',
  maxDistanceM: DEFAULT_MAX_DISTANCE_M,
  emergencyPhone: DEFAULT_EMERGENCY_PHONE,
};

const typedValues = (beach) => ({
  ...siteValues(beach),
  timeZone: beach.timeZone,
  currency: beach.currency,
  hourlyRateCents: beach.id ? writeAmount(beach.hourlyRateCents, beach.currency) : '',
  opensAt: beach.opensAt,
  closesAt: beach.closesAt,
  maxDistanceM: String(beach.maxDistanceM),
  operatorPhone: beach.operatorPhone,
  emergencyPhone: beach.emergencyPhone,
  notes: beach.notes ?? '',
});

const withRateInCents = (typed) => ({
  ...typed,
  hourlyRateCents: readAmount(typed.hourlyRateCents, currencyInput.safeParse(typed.currency).data),
});

export function BeachFormScreen({ route }) {
  const { beach } = route.params;
  const { t } = useTranslation();
  const { region, timeZone, currency } = useServices().device.system.preferences();
  const operatorPhone = useProfile().data.phone;

  const schema = z.preprocess(withRateInCents, beachInput(region));
  const form = useSchemaForm(
    schema,
    typedValues(beach ?? { ...NEW_BEACH, timeZone, currency, operatorPhone }),
  );
  const guard = useEditGuard({
    form,
    record: beach,
    query: useBeach(beach?.id),
    toFormValues: typedValues,
  });
  const save = useSaveBeach(beach?.id, { onError: guard.onError });
  const field = (name, input) => (
    <Field control={form.control} name={name} label={t(`beaches.fields.${name}`)} {...input} />
  );

  return (
    <FormScreen
      title={t(beach ? 'beaches.edit' : 'beaches.add')}
      form={form}
      save={save}
      onSubmit={(values) => save.mutate({ ...values, ...guard.fields })}>
      <SiteFields form={form} />
      <Card title={t('beaches.hoursAndPrice')}>
        <Grid>
          {field('opensAt', { keyboardType: 'numbers-and-punctuation' })}
          {field('closesAt', { keyboardType: 'numbers-and-punctuation' })}
        </Grid>
        {field('timeZone', { autoCapitalize: 'none' })}
        <Grid>
          {field('hourlyRateCents', { inputMode: 'decimal' })}
          {field('currency', { autoCapitalize: 'characters' })}
        </Grid>
      </Card>
      <Card title={t('report.categories.safety')}>
        {field('maxDistanceM', { inputMode: 'numeric' })}
        <PhoneField
          control={form.control}
          name="operatorPhone"
          label={t('beaches.fields.operatorPhone')}
        />
        {field('emergencyPhone', { inputMode: 'tel' })}
        {field('notes', { multiline: true, hint: t('beaches.notesHint') })}
      </Card>
    </FormScreen>
  );
}
