import { weatherFields } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useOperatorAction } from '../../hooks/useOperator';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { flagLooks } from '../../theme';
import { ConfirmSheet } from '../ConfirmSheet';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Pair } from '../Pair';
import { TickField } from '../TickField';

const schema = z.object(weatherFields);

export function FlagSheet({ beach, flag, onRecall, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(schema, {
    windKn: String(beach.windKn ?? ''),
    gustsKn: String(beach.gustsKn ?? ''),
    offshore: beach.offshore,
  });
  const save = useOperatorAction(
    (operator, weather) => operator.setFlag(beach.id, { ...weather, flag }),
    () => {
      onClose();
      if (flag === 'red' && beach.afloat > 0) onRecall?.();
    },
  );

  const { tone, icon } = flagLooks[flag];
  const consequence = flag !== 'green' && beach.afloat === 0 ? 'nobody' : flag;
  return (
    <ConfirmSheet
      title={beach.name}
      label={t(`beaches.set.${flag}`)}
      variant={flag === 'red' ? 'danger' : 'main'}
      action={save}
      onConfirm={handleSubmit((weather) => save.mutate(weather))}
      onClose={onClose}>
      <Notice
        tone={tone}
        icon={icon}
        title={t(`flags.${flag}`)}
        body={t(`beaches.consequence.${consequence}`, { count: beach.afloat })}
      />
      <Pair>
        <Field control={control} name="windKn" label={t('beaches.wind')} inputMode="decimal" />
        <Field control={control} name="gustsKn" label={t('beaches.gusts')} inputMode="decimal" />
      </Pair>
      <TickField control={control} name="offshore" label={t('weather.offshore')} />
    </ConfirmSheet>
  );
}
