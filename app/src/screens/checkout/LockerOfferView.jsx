import { KIT_ITEMS, lockerText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WeatherWarnings } from '../../components/beach/WeatherWarnings';
import { SlotAction } from '../../components/checkout/SlotAction';
import { SlotPicker } from '../../components/checkout/SlotPicker';
import { KitDrawing } from '../../components/drawings/KitDrawing';
import { OfflineNotice } from '../../components/map/OfflineNotice';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Typography } from '../../components/ui/Typography';
import { useClockValue } from '../../hooks/useClockValue';
import { useSlotChoice } from '../../hooks/useSlotChoice';
import { flagLooks, space } from '../../theme';
import { joinWithDots, momentText, windText } from '../../utils/texts';

export function LockerOfferView({ locker, offlineSince }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { beach } = locker;
  const choice = useSlotChoice(locker);
  const moment = useClockValue((now) => momentText(t, beach.flagUpdatedAt, now));
  const { tone, icon } = flagLooks[beach.flag];

  return (
    <Screen
      title={lockerText(locker)}
      onRefresh={choice.query.refetch}
      footer={<SlotAction locker={locker} choice={choice} isOffline={Boolean(offlineSince)} />}>
      {offlineSince && <OfflineNotice asOf={offlineSince} />}
      <Notice
        tone={tone}
        icon={icon}
        title={t(`flags.${beach.flag}`)}
        body={joinWithDots(t('weather.updated', { moment }), windText(t, beach))}
      />
      <WeatherWarnings beach={beach} />
      <Card title={t('locker.contents')}>
        <View style={styles.items}>
          {KIT_ITEMS.map((item) => (
            <View key={item} style={styles.item}>
              <KitDrawing item={item} size={Math.min(50, width / 8)} />
              <Typography variant="small">{t(`kit.${item}.short`)}</Typography>
            </View>
          ))}
        </View>
      </Card>
      {!offlineSince && locker.availability !== 'closed' && <SlotPicker choice={choice} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  item: { flexGrow: 1, alignItems: 'center', gap: space.xs },
});
