import { distanceText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useRental } from '../../hooks/useServices';
import { HeroFigure } from './HeroFigure';

export function DistanceFigure({ limitM }) {
  const { t, i18n } = useTranslation();
  const distanceM = useRental((rental) => rental.range.fix?.distanceM);
  if (distanceM === undefined) return <HeroFigure figure="–" caption={t('water.finding')} />;

  const caption =
    distanceM > limitM ? t('water.past', { pastM: distanceM - limitM }) : t('water.fromLocker');
  return <HeroFigure figure={distanceText(distanceM, i18n.language)} caption={caption} />;
}
