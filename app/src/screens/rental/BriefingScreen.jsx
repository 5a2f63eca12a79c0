import { WARNING_SHARE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divided } from '../../components/Divided';
import { KitDrawing } from '../../components/drawings/KitDrawing';
import { FactRow } from '../../components/FactRow';
import { IconTile } from '../../components/IconTile';
import { JacketNotice } from '../../components/JacketNotice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { WeatherWarnings } from '../../components/WeatherWarnings';
import { useBooking } from '../../hooks/useBookings';
import { overBookings } from '../../navigation/destinations';

const PICTURES = {
  jacket: <KitDrawing item="lifeJacket" />,
  leash: <KitDrawing item="leash" />,
  paddle: <KitDrawing item="paddle" />,
  wind: <IconTile icon="weather-windy" size={56} />,
  limit: <IconTile icon="radar" size={56} />,
};

export function BriefingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { data: booking } = useBooking(route.params.bookingId);
  const limitM = booking.beach.maxDistanceM;
  const distances = { limitM, warningM: WARNING_SHARE * limitM };

  return (
    <Screen
      title={t('briefing.tips')}
      footer={
        <Button
          label={t('briefing.done')}
          onPress={() => navigation.reset(overBookings('OnWater'))}
        />
      }>
      <PageTitle title={t('briefing.title')} />
      <WeatherWarnings beach={booking.beach} />
      <JacketNotice party={booking} />
      <Card>
        <Divided>
          {Object.entries(PICTURES).map(([name, picture]) => (
            <FactRow
              key={name}
              picture={picture}
              title={t(`briefing.${name}.title`, distances)}
              detail={t(`briefing.${name}.detail`, distances)}
            />
          ))}
        </Divided>
      </Card>
    </Screen>
  );
}
