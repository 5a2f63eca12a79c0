import {
  beachInput,
  DEFAULT_EMERGENCY_PHONE,
  DEFAULT_MAX_DISTANCE_M,
  readAmount,
  writeAmount,
} from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { SiteFields, siteValues } from '../../components/operator/SiteFields';
import { Pair } from '../../components/Pair';
import { useOperatorAction } from '../../hooks/useOperator';
import { useProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';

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
});

const withRateInCents = (typed) => ({
  ...typed,
  hourlyRateCents: readAmount(typed.hourlyRateCents, typed.currency.trim().toUpperCase()),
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
  const save = useOperatorAction((operator, values) =>
    beach ? operator.editBeach(beach.id, values) : operator.addBeach(values),
  );
  const field = (name, input) => (
    <Field control={form.control} name={name} label={t(`beaches.fields.${name}`)} {...input} />
  );

  return (
    <FormScreen title={t(beach ? 'beaches.edit' : 'beaches.add')} form={form} save={save}>
      <SiteFields form={form} />
      <Card title={t('beaches.hoursAndPrice')}>
        <Pair>
          {field('opensAt', { keyboardType: 'numbers-and-punctuation' })}
          {field('closesAt', { keyboardType: 'numbers-and-punctuation' })}
        </Pair>
        {field('timeZone', { autoCapitalize: 'none' })}
        <Pair>
          {field('hourlyRateCents', { inputMode: 'decimal' })}
          {field('currency', { autoCapitalize: 'characters' })}
        </Pair>
      </Card>
      <Card title={t('report.categories.safety')}>
        {field('maxDistanceM', { inputMode: 'numeric' })}
        {field('operatorPhone', { inputMode: 'tel' })}
        {field('emergencyPhone', { inputMode: 'tel' })}
      </Card>
    </FormScreen>
  );
}
