import { useTranslation } from 'react-i18next';

import { HelpStatusNotice } from '../../components/rental/HelpSheet';
import { PositionItem } from '../../components/rental/PositionItem';
import { WaterAction } from '../../components/rental/WaterAction';
import { WaterHero } from '../../components/rental/WaterHero';
import { WaterNotices } from '../../components/rental/WaterNotices';
import { WaterTiles } from '../../components/rental/WaterTiles';
import { KitProblemItem } from '../../components/report/KitProblemItem';
import { Card } from '../../components/ui/Card';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';
import { useRental } from '../../stores/services';
import { colors, flagLooks } from '../../theme';
import { emergencyOf } from '../../tracking/emergency';

export function OnWaterView({ booking }) {
  const { t } = useTranslation();
  const emergency = useRental(emergencyOf);

  const color = emergency ? colors.emergency : colors.primary;
  return (
    <Screen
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
      <Card>
        <KitProblemItem booking={booking} />
      </Card>
    </Screen>
  );
}
