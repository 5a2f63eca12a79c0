import { lockerText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { WeatherWarnings } from '../../components/beach/WeatherWarnings';
import { SlotAction } from '../../components/checkout/SlotAction';
import { SlotPicker } from '../../components/checkout/SlotPicker';
import { KitRow } from '../../components/drawings/KitRow';
import { OfflineNotice } from '../../components/map/OfflineNotice';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useClockValue } from '../../hooks/useClockValue';
import { useSlotChoice } from '../../hooks/useSlotChoice';
import { flagLooks } from '../../theme';
import { joinWithDots, momentText, windText } from '../../utils/texts';

export function LockerOfferView({ locker, hours, party, offlineSince }) {
  const { t } = useTranslation();
  const { beach } = locker;
  const choice = useSlotChoice(locker, hours);
  const moment = useClockValue((now) => momentText(t, beach.flagUpdatedAt, now));
  const { tone, icon } = flagLooks[beach.flag];

  return (
    <Screen
      title={lockerText(locker)}
      onRefresh={choice.query.refetch}
      footer={
        <SlotAction
          locker={locker}
          choice={choice}
          party={party}
          isOffline={Boolean(offlineSince)}
        />
      }>
      {offlineSince && <OfflineNotice asOf={offlineSince} />}
      <Notice
        tone={tone}
        icon={icon}
        title={t(`flags.${beach.flag}`)}
        body={joinWithDots(t('weather.updated', { moment }), windText(t, beach))}
      />
      <WeatherWarnings beach={beach} />
      <Card title={t('locker.contents')}>
        <KitRow />
      </Card>
      {!offlineSince && locker.availability !== 'closed' && <SlotPicker choice={choice} />}
    </Screen>
  );
}
