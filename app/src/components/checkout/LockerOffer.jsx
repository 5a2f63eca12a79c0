import { KIT_ITEMS, lockerText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSlotChoice } from '../../hooks/useSlotChoice';
import { useTimed } from '../../hooks/useTimed';
import { flagLooks, space } from '../../theme';
import { dotted, momentText, windText } from '../../utils/texts';
import { Card } from '../Card';
import { Copy } from '../Copy';
import { KitDrawing } from '../drawings/KitDrawing';
import { OfflineNotice } from '../map/OfflineNotice';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { WeatherWarnings } from '../WeatherWarnings';
import { SlotAction } from './SlotAction';
import { SlotPicker } from './SlotPicker';

export function LockerOffer({ locker, offlineSince }) {
  const { t } = useTranslation();
  const { serverData } = useServices();
  const { width } = useWindowDimensions();
  const { beach } = locker;
  const choice = useSlotChoice(locker);
  const moment = useTimed((now) => momentText(t, beach.flagUpdatedAt, now));
  const { tone, icon } = flagLooks[beach.flag];

  return (
    <Screen
      title={lockerText(locker)}
      onRefresh={() => serverData.refetch('map', 'slots')}
      footer={<SlotAction locker={locker} choice={choice} isOffline={Boolean(offlineSince)} />}>
      {offlineSince && <OfflineNotice asOf={offlineSince} />}
      <Notice
        tone={tone}
        icon={icon}
        title={t(`flags.${beach.flag}`)}
        body={dotted(t('weather.updated', { moment }), windText(t, beach))}
      />
      <WeatherWarnings beach={beach} />
      <Card title={t('locker.contents')}>
        <View style={styles.items}>
          {KIT_ITEMS.map((item) => (
            <View key={item} style={styles.item}>
              <KitDrawing item={item} size={Math.min(50, width / 8)} />
              <Copy variant="small">{t(`kit.${item}.short`)}</Copy>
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
