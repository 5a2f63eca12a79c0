import { weatherInput } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSetFlag } from '../../queries/beaches';
import { flagLooks } from '../../theme';
import { windWithTimeText } from '../../utils/texts';
import { CheckboxField } from '../ui/CheckboxField';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { Grid } from '../ui/Grid';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';

export function FlagSheet({ beach, flag, onRecall, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(weatherInput, {
    windKn: '',
    gustsKn: '',
    offshore: beach.offshore,
  });
  const save = useSetFlag(beach.id, {
    onSuccess() {
      onClose();
      if (flag === 'red' && beach.afloat > 0) onRecall?.();
    },
  });

  const lastWind = useClockValue((now) => windWithTimeText(t, beach, now));

  function submit({ offshore, ...wind }) {
    const isWindGiven = wind.windKn !== null || wind.gustsKn !== null;
    save.mutate({ flag, offshore, ...(isWindGiven && wind) });
  }

  const { tone, icon } = flagLooks[flag];
  const consequence = flag !== 'green' && beach.afloat === 0 ? 'nobody' : flag;
  return (
    <ConfirmSheet
      title={beach.name}
      label={t(`beaches.set.${flag}`)}
      variant={flag === 'red' ? 'danger' : 'main'}
      action={save}
      onConfirm={handleSubmit(submit)}
      onClose={onClose}>
      <Notice
        tone={tone}
        icon={icon}
        title={t(`flags.${flag}`)}
        body={t(`beaches.consequence.${consequence}`, { count: beach.afloat })}
      />
      {beach.bookedToday > 0 ? (
        <ListItem
          icon="calendar-check"
          title={t('beaches.bookedToday', { count: beach.bookedToday })}
          detail={(flag === 'green') !== (beach.flag === 'green') && t('beaches.bookedAreMailed')}
        />
      ) : null}
      <Grid>
        <Field control={control} name="windKn" label={t('beaches.wind')} inputMode="decimal" />
        <Field control={control} name="gustsKn" label={t('beaches.gusts')} inputMode="decimal" />
      </Grid>
      {lastWind ? (
        <Typography variant="small">{t('beaches.lastWind', { wind: lastWind })}</Typography>
      ) : null}
      <CheckboxField control={control} name="offshore" label={t('weather.offshore')} />
    </ConfirmSheet>
  );
}
