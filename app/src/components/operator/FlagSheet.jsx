import { weatherFields } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSetFlag } from '../../queries/beaches';
import { flagLooks } from '../../theme';
import { CheckboxField } from '../ui/CheckboxField';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { Grid } from '../ui/Grid';
import { Notice } from '../ui/Notice';

const schema = z.object(weatherFields);

export function FlagSheet({ beach, flag, onRecall, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(schema, {
    windKn: String(beach.windKn ?? ''),
    gustsKn: String(beach.gustsKn ?? ''),
    offshore: beach.offshore,
  });
  const save = useSetFlag(beach.id, {
    onSuccess() {
      onClose();
      if (flag === 'red' && beach.afloat > 0) onRecall?.();
    },
  });

  const { tone, icon } = flagLooks[flag];
  const consequence = flag !== 'green' && beach.afloat === 0 ? 'nobody' : flag;
  return (
    <ConfirmSheet
      title={beach.name}
      label={t(`beaches.set.${flag}`)}
      variant={flag === 'red' ? 'danger' : 'main'}
      action={save}
      onConfirm={handleSubmit((weather) => save.mutate({ ...weather, flag }))}
      onClose={onClose}>
      <Notice
        tone={tone}
        icon={icon}
        title={t(`flags.${flag}`)}
        body={t(`beaches.consequence.${consequence}`, { count: beach.afloat })}
      />
      <Grid>
        <Field control={control} name="windKn" label={t('beaches.wind')} inputMode="decimal" />
        <Field control={control} name="gustsKn" label={t('beaches.gusts')} inputMode="decimal" />
      </Grid>
      <CheckboxField control={control} name="offshore" label={t('weather.offshore')} />
    </ConfirmSheet>
  );
}
