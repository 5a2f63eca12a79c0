import { compassPointTo, coordinatesText, MINUTE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useRental } from '../../hooks/useServices';
import { useTimed } from '../../hooks/useTimed';
import { FactRow } from '../FactRow';

export function WayBack({ locker, tone }) {
  const { t } = useTranslation();
  const fix = useRental((rental) => rental.range.fix);
  const minutes = useTimed((now) => Math.floor((now - fix?.at) / MINUTE));
  const ofFix = minutes >= 2 ? t('help.oldPosition', { minutes }) : t('help.readOut');

  return (
    <>
      {fix && (
        <FactRow
          icon="compass-outline"
          tone={tone}
          title={t('help.head', { direction: t(`compass.${compassPointTo(fix, locker)}`) })}
          detail={t('help.kneel')}
        />
      )}
      <FactRow icon="lifebuoy" tone={tone} title={t('help.stay')} detail={t('help.stayDetail')} />
      <FactRow
        icon="crosshairs-gps"
        tone={tone}
        title={coordinatesText(fix ?? locker)}
        detail={fix ? ofFix : t('help.lockerPosition')}
      />
    </>
  );
}
