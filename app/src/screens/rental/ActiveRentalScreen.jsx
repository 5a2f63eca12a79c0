import { hasKitClaim } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRentalAndClock } from '../../hooks/useClockValue';
import { useRental, useServices } from '../../stores/services';
import { hasUnansweredEmergency, isAwayFromLocker } from '../../tracking/emergency';
import { doorActivity } from '../../utils/door';
import { overBookings } from '../../utils/routes';
import { BriefingView } from './BriefingScreen';
import { CollectView } from './CollectView';
import { DoorShutView } from './DoorShutView';
import { DoorView } from './DoorView';
import { OnWaterView } from './OnWaterView';
import { ReturnDoorView } from './ReturnDoorView';
import { UnusableKitView } from './UnusableKitView';

/** What to show follows from the phase and the door, so a restart lands where the renter was. */
function chooseView(rental, now) {
  const { booking } = rental;
  if (!booking) return null;
  if (hasUnansweredEmergency(rental)) return 'water';
  if (booking.phase === 'opening') return 'doorShut';
  if (isAwayFromLocker(rental)) return 'water';
  if (booking.phase === 'returning') return 'returnDoor';
  if (hasKitClaim(booking, now)) return 'unusableKit';
  if (booking.phase === 'collecting') return booking.kitUnusableSince ? 'unusableKit' : 'collect';
  if (doorActivity(booking, now) && rental.doorLeftFor !== booking.unlock.id) return 'door';
  return rental.needsBriefing && booking.unlock.purpose !== 'return' ? 'briefing' : 'water';
}

/** Shows only what the tracker has saved, so all of it works without a connection. */
export function ActiveRentalScreen({ navigation, route }) {
  const { tracker } = useServices();
  const booking = useRental((rental) => rental.booking);
  const endedId = useRental((rental) => rental.endedId);
  const view = useRentalAndClock(chooseView);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (booking || !isFocused) return;
    if (endedId) navigation.reset(overBookings('BookingDetail', { bookingId: endedId }));
    else navigation.popToTop();
  }, [booking, endedId, isFocused, navigation]);

  // The recall's notification promises that tapping it answers it.
  const answer = route.params?.answer;
  useEffect(() => {
    if (!answer) return;
    tracker.headBack();
    navigation.setParams({ answer: undefined });
  }, [answer, tracker, navigation]);

  switch (view) {
    case 'doorShut':
      return <DoorShutView booking={booking} />;
    case 'collect':
      return <CollectView booking={booking} />;
    case 'unusableKit':
      return <UnusableKitView booking={booking} />;
    case 'door':
      return <DoorView booking={booking} onLeave={tracker.leaveDoor} />;
    case 'briefing':
      return <BriefingView booking={booking} onDone={tracker.finishBriefing} />;
    case 'returnDoor':
      return <ReturnDoorView booking={booking} />;
    case 'water':
      return <OnWaterView booking={booking} />;
    default:
      return null;
  }
}
