import { WARNING_SHARE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { ConditionsNotice } from '../beach/ConditionsNotice';
import { LocalNotes } from '../beach/LocalNotes';
import { WeatherWarnings } from '../beach/WeatherWarnings';
import { KitDrawing } from '../drawings/KitDrawing';
import { JacketNotice } from '../party/JacketNotice';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListItem } from '../ui/ListItem';
import { PageTitle } from '../ui/PageTitle';
import { SoundTestItem } from './LaunchChecks';

const PICTURES = {
  jacket: <KitDrawing item="lifeJacket" size={48} />,
  leash: <KitDrawing item="leash" size={48} />,
  wind: <IconTile icon="weather-windy" size={48} />,
  limit: <IconTile icon="radar" size={48} />,
};

/** The last page of the lesson. Without a `booking`, it speaks of no beach in particular. */
export function LaunchTips({ booking }) {
  const { t } = useTranslation();
  const limitM = booking?.maxDistanceM;
  const values = booking ? { limitM, warningM: WARNING_SHARE * limitM } : { context: 'anywhere' };

  return (
    <>
      <PageTitle title={t('briefing.title')} />
      {booking && (
        <>
          <ConditionsNotice beach={booking.beach} />
          <WeatherWarnings beach={booking.beach} />
          <LocalNotes beach={booking.beach} />
        </>
      )}
      <Card>
        {Object.entries(PICTURES).map(([name, picture]) => (
          <ListItem
            key={name}
            picture={picture}
            title={t(`briefing.${name}.title`, values)}
            detail={t(`briefing.${name}.detail`, values)}
          />
        ))}
        <SoundTestItem />
      </Card>
      {booking && <JacketNotice party={booking} />}
    </>
  );
}
