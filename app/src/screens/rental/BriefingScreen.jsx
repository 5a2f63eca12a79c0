import { WARNING_SHARE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { WeatherWarnings } from '../../components/beach/WeatherWarnings';
import { KitDrawing } from '../../components/drawings/KitDrawing';
import { JacketNotice } from '../../components/party/JacketNotice';
import { SoundTestItem } from '../../components/rental/LaunchChecks';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DividedList } from '../../components/ui/DividedList';
import { IconTile } from '../../components/ui/IconTile';
import { ListItem } from '../../components/ui/ListItem';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { useBooking } from '../../queries/bookings';

const PICTURES = {
  jacket: <KitDrawing item="lifeJacket" />,
  leash: <KitDrawing item="leash" />,
  paddle: <KitDrawing item="paddle" />,
  wind: <IconTile icon="weather-windy" size={56} />,
  limit: <IconTile icon="radar" size={56} />,
};

export function BriefingScreen({ navigation, route }) {
  const { data: booking } = useBooking(route.params.bookingId);
  return <BriefingView booking={booking} onDone={navigation.goBack} />;
}

export function BriefingView({ booking, onDone }) {
  const { t } = useTranslation();
  const limitM = booking.maxDistanceM;
  const distances = { limitM, warningM: WARNING_SHARE * limitM };

  return (
    <Screen
      title={t('briefing.tips')}
      footer={<Button label={t('briefing.done')} onPress={onDone} />}>
      <PageTitle title={t('briefing.title')} />
      <WeatherWarnings beach={booking.beach} />
      <JacketNotice party={booking} />
      <Card>
        <DividedList>
          {Object.entries(PICTURES).map(([name, picture]) => (
            <ListItem
              key={name}
              picture={picture}
              title={t(`briefing.${name}.title`, distances)}
              detail={t(`briefing.${name}.detail`, distances)}
            />
          ))}
          <SoundTestItem />
        </DividedList>
      </Card>
    </Screen>
  );
}
