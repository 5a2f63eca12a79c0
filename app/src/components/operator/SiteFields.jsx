import { readCoordinatePair } from '@paddlehatch/rules';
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
  function fillIn(position, names = ['lat', 'lon']) {
    for (const name of names) {
      form.setValue(name, siteValues(position)[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  const locate = useLocateMe(fillIn);

  function coordinateField(name, otherName) {
    function takePair(text, { before }) {
      const pair = readCoordinatePair(text);
      // Someone who types a pair key by key has not finished, so their own field is left alone.
      const isOneKey = Math.abs(text.length - before.length) === 1;
      if (pair) fillIn(pair, isOneKey ? [otherName] : [name, otherName]);
    }
    // The decimal keypad has no minus sign.
    return (
      <Field
        control={control}
        name={name}
        label={t(`site.${name}`)}
        keyboardType="numbers-and-punctuation"
        onTyped={takePair}
      />
    );
  }

  return (
    <Card>
      <Field control={control} name="name" label={t('site.name')} autoCapitalize="words" />
      <Grid>
        {coordinateField('lat', 'lon')}
        {coordinateField('lon', 'lat')}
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
