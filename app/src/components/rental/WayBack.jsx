import { compassPointTo, coordinatesText, MINUTE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useRental } from '../../stores/services';
import { ListItem } from '../ui/ListItem';

export function WayBack({ locker, tone }) {
  const { t } = useTranslation();
  const fix = useRental((rental) => rental.range.fix);
  const minutes = useClockValue((now) => Math.floor((now - fix?.at) / MINUTE));
  const ofFix = minutes >= 2 ? t('help.oldPosition', { minutes }) : t('help.readOut');

  return (
    <>
      {fix && (
        <ListItem
          icon="compass-outline"
          tone={tone}
          title={t('help.head', { direction: t(`compass.${compassPointTo(fix, locker)}`) })}
          detail={t('help.kneel')}
        />
      )}
      <ListItem icon="lifebuoy" tone={tone} title={t('help.stay')} detail={t('help.stayDetail')} />
      <ListItem
        icon="crosshairs-gps"
        tone={tone}
        title={coordinatesText(fix ?? locker)}
        detail={fix ? ofFix : t('help.lockerPosition')}
      />
    </>
  );
}
