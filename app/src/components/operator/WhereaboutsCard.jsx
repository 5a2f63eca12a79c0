import { coordinatesText, distanceText, partyText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useServices } from '../../stores/services';
import { bearingText, joinLines } from '../../utils/texts';
import { AreaMap } from '../map/AreaMap';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/DividedList';
import { FigureRow } from '../ui/FigureRow';
import { ListItem } from '../ui/ListItem';
import { RoundButton } from '../ui/RoundButton';
import { ageText, personOf } from './rentalTexts';

/** Where a renter is against their limit, and what their phone last said. */
export function WhereaboutsCard({ rental }) {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const { lastPosition, watch, locker, beach } = rental;
  const sinceHeard = useClockValue((now) => ageText(t, watch.heardAt, now));
  const person = personOf(t, rental);

  const figures = [
    {
      figure: distanceText(lastPosition.distanceM, i18n.language),
      caption: t(`rentals.trends.${watch.trend}`),
      color: person.color,
    },
    { figure: sinceHeard, caption: t('rentals.sinceHeard') },
    {
      figure: watch.battery === null ? '–' : `${Math.round(100 * watch.battery)}%`,
      caption: t('rentals.battery'),
    },
  ];
  const where = t('rentals.positionAt', {
    bearing: bearingText(t, rental, lastPosition),
    at: lastPosition.at,
  });
  const share = () =>
    device.system.share(
      joinLines(
        person.name,
        partyText(t, rental),
        coordinatesText(lastPosition),
        where,
        rental.renter.phone,
      ),
    );

  return (
    <>
      <AreaMap
        label={t('rentals.map', beach)}
        locker={locker}
        radiusM={rental.maxDistanceM}
        people={[person]}
        track={rental.track}
        trackColor={person.color}
      />
      <Card>
        <DividedList>
          {rental.state === 'active' && <FigureRow figures={figures} />}
          <ListItem
            icon="crosshairs-gps"
            title={coordinatesText(lastPosition)}
            detail={where}
            action={
              <RoundButton
                icon="share-variant-outline"
                label={t('rentals.share')}
                onPress={share}
              />
            }
          />
        </DividedList>
      </Card>
    </>
  );
}
