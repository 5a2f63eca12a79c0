import { useTranslation } from 'react-i18next';

import { useLocateMe } from '../../queries/device';
import { NotLocatedNotice } from '../permissions/NotLocatedNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Grid } from '../ui/Grid';

export function siteValues(site) {
  return {
    name: site?.name ?? '',
    lat: site?.lat?.toFixed(6) ?? '',
    lon: site?.lon?.toFixed(6) ?? '',
  };
}

/** The name and position of a beach or a locker. */
export function SiteFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const locate = useLocateMe((position) => {
    for (const name of ['lat', 'lon']) {
      form.setValue(name, siteValues(position)[name], { shouldDirty: true, shouldValidate: true });
    }
  });

  // The decimal keypad has no minus sign.
  const keyboardType = 'numbers-and-punctuation';
  return (
    <Card>
      <Field control={control} name="name" label={t('site.name')} autoCapitalize="words" />
      <Grid>
        <Field control={control} name="lat" label={t('site.lat')} keyboardType={keyboardType} />
        <Field control={control} name="lon" label={t('site.lon')} keyboardType={keyboardType} />
      </Grid>
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label={t('site.useMine')}
        busy={locate.isPending}
        onPress={locate.mutate}
      />
      {locate.data === null && <NotLocatedNotice />}
    </Card>
  );
}
