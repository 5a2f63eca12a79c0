import { hoursText, lockerText, MAX_LOAD_KG } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClosureNotice } from '../../components/beach/ClosureNotice';
import { ConditionsNotice } from '../../components/beach/ConditionsNotice';
import { LocalNotes } from '../../components/beach/LocalNotes';
import { WeatherWarnings } from '../../components/beach/WeatherWarnings';
import { SlotAction } from '../../components/checkout/SlotAction';
import { SlotPicker } from '../../components/checkout/SlotPicker';
import { KitRow } from '../../components/drawings/KitRow';
import { AVAILABILITY_LOOKS } from '../../components/map/availability';
import { OfflineNotice } from '../../components/map/OfflineNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Screen } from '../../components/ui/Screen';
import { ScrollRow } from '../../components/ui/ScrollRow';
import { Typography } from '../../components/ui/Typography';
import { useSlotChoice } from '../../hooks/useSlotChoice';
import { lockersBeside, nearestLocker } from '../../utils/mapPins';
import { joinWithDots } from '../../utils/texts';

export function LockerOfferView({ locker, lockers, hours, party, offlineSince }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { beach } = locker;
  const choice = useSlotChoice(locker, hours);

  const neighbours = lockersBeside(lockers, locker);
  const free = lockers.filter(
    (other) => other.beachId === beach.id && other.availability === 'free' && other !== locker,
  );
  const nextDoor = free.length > 0 && nearestLocker(free, locker);
  const show = ({ code }) => navigation.setParams({ code, hours: choice.hours });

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
      {neighbours.length > 1 && (
        <ScrollRow>
          {neighbours.map((other) => (
            <Chip
              key={other.id}
              icon={AVAILABILITY_LOOKS[other.availability].icon}
              label={other.name}
              selected={other === locker}
              onPress={() => show(other)}
            />
          ))}
        </ScrollRow>
      )}
      <ClosureNotice beach={beach} />
      {!beach.closedNow && <ConditionsNotice beach={beach} />}
      <WeatherWarnings beach={beach} />
      <Card>
        <KitRow />
        <Typography variant="small" centered>
          {joinWithDots(
            t('locker.oneOfEach', { kg: MAX_LOAD_KG }),
            t('water.limit', { limitM: beach.maxDistanceM }),
            hoursText(t, beach),
          )}
        </Typography>
      </Card>
      {!offlineSince && locker.availability !== 'closed' && (
        <SlotPicker choice={choice}>
          {nextDoor && (
            <Button
              variant="outline"
              icon="swap-horizontal"
              label={t('switch.useInstead', nextDoor)}
              onPress={() => show(nextDoor)}
            />
          )}
        </SlotPicker>
      )}
      <LocalNotes beach={beach} />
    </Screen>
  );
}
