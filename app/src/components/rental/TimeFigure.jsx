import { MINUTE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { HeroFigure } from './HeroFigure';

export function TimeFigure({ endAt }) {
  const { t } = useTranslation();
  const minutesLeft = useTimed((now) => Math.ceil((Date.parse(endAt) - now) / MINUTE));
  return (
    <HeroFigure
      atEnd
      figure={t('time.minutes', { minutes: Math.abs(minutesLeft) })}
      caption={t(minutesLeft > 0 ? 'water.left' : 'water.over', { endAt })}
    />
  );
}
