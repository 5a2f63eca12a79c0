import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReportButton } from '../../components/bookings/ContactButtons';
import { HelpStatusNotice } from '../../components/rental/HelpSheet';
import { PositionItem } from '../../components/rental/PositionItem';
import { WaterAction } from '../../components/rental/WaterAction';
import { WaterHero } from '../../components/rental/WaterHero';
import { WaterNotices } from '../../components/rental/WaterNotices';
import { WaterTiles } from '../../components/rental/WaterTiles';
import { KitProblemItem } from '../../components/report/KitProblemItem';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListItem } from '../../components/ui/ListItem';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useClockValue } from '../../hooks/useClockValue';
import { useRental } from '../../stores/services';
import { colors, flagLooks } from '../../theme';
import { emergencyOf } from '../../tracking/emergency';
import { windWithTimeText, windWords } from '../../utils/texts';

export function OnWaterView({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emergency = useRental(emergencyOf);
  const { beach } = booking;
  const wind = useClockValue((now) => windWithTimeText(t, beach, now));

  const color = emergency ? colors.emergency : colors.primary;
  return (
    <Screen
      scrollKey={emergency ?? beach.flag}
      heroColor={color}
      hero={<WaterHero booking={booking} emergency={emergency} color={color} />}
      footer={<WaterAction booking={booking} emergency={emergency} />}>
      <HelpStatusNotice booking={booking} />
      {emergency && (
        <Card>
          {emergency === 'recalled' && (
            <ListItem
              icon={flagLooks.red.icon}
              tone="danger"
              title={t('flags.red')}
              detail={t('water.comeIn.red')}
            />
          )}
          <ListItem
            icon="weather-windy"
            tone="danger"
            title={t('help.kneel')}
            detail={t('help.kneelDetail')}
          />
          <PositionItem booking={booking} tone="danger" />
        </Card>
      )}
      <WaterNotices booking={booking} />
      <WaterTiles booking={booking} />
      {beach.windKn !== null && (
        <Card>
          <ListItem icon="weather-windy" title={windWords(t, beach)} detail={wind} />
        </Card>
      )}
      <Row>
        <Button
          grow
          variant="quiet"
          icon="lifebuoy"
          label={t('briefing.tips')}
          onPress={() =>
            navigation.navigate('Lesson', { bookingId: booking.id, startsAtTips: true })
          }
        />
        <ReportButton booking={booking} />
      </Row>
      <Card>
        <KitProblemItem booking={booking} />
      </Card>
    </Screen>
  );
}
