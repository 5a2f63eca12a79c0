import { hasKitClaim, isAtOrAfter } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { AddTimeSheet } from '../../components/rental/AddTimeSheet';
import { useRentalAndClock } from '../../hooks/useClockValue';
import { useRental, useServices } from '../../stores/services';
import { hasUnansweredEmergency, isAwayFromLocker, isOnBreak } from '../../tracking/emergency';
import { doorActivity, isForStowing } from '../../utils/door';
import { overBookings } from '../../utils/routes';
import { BreakView } from './BreakView';
import { CollectView } from './CollectView';
import { DoorShutView } from './DoorShutView';
import { DoorView } from './DoorView';
import { LessonView } from './LessonScreen';
import { OnWaterView } from './OnWaterView';
import { StayingInView } from './StayingInView';
import { StowingView } from './StowingView';
import { UnusableKitView } from './UnusableKitView';

function wasOpenedUnderFlag({ beach, unlock }) {
  return (
    beach.flag !== 'green' &&
    unlock.purpose === 'reopen' &&
    isAtOrAfter(unlock.openedAt, beach.flagSince)
  );
}

/** What to show follows from the phase and the door, so a restart lands where the renter was. */
function chooseView(rental, now) {
  const { booking } = rental;
  if (!booking) return null;
  if (isOnBreak(rental)) return 'break';
  if (hasUnansweredEmergency(rental)) return 'water';
  if (booking.phase === 'opening') return 'doorShut';
  if (isAwayFromLocker(rental)) return 'water';
  if (booking.phase === 'returning' || booking.phase === 'stowing') return 'stowing';
  if (hasKitClaim(booking, now)) return 'unusableKit';
  if (booking.phase === 'collecting') return booking.kitUnusableSince ? 'unusableKit' : 'collect';
  if (wasOpenedUnderFlag(booking)) return 'stayingIn';
  if (doorActivity(booking, now) && rental.doorLeftFor !== booking.unlock.id) return 'door';
  return rental.needsBriefing && !isForStowing(booking.unlock) ? 'briefing' : 'water';
}

/** Shows only what the tracker has saved, so all of it works without a connection. */
export function ActiveRentalScreen({ navigation, route }) {
  const { tracker } = useServices();
  const booking = useRental((rental) => rental.booking);
  const endedId = useRental((rental) => rental.endedId);
  const view = useRentalAndClock(chooseView);
  const hasEmergency = useRental(hasUnansweredEmergency);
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

  return (
    <>
      <RentalView view={view} booking={booking} />
      {booking && route.params?.sheet === 'addTime' && !hasEmergency && (
        <AddTimeSheet
          booking={booking}
          onClose={() => navigation.setParams({ sheet: undefined })}
        />
      )}
    </>
  );
}

function RentalView({ view, booking }) {
  const { tracker } = useServices();
  switch (view) {
    case 'break':
      return <BreakView booking={booking} />;
    case 'stayingIn':
      return <StayingInView booking={booking} />;
    case 'doorShut':
      return <DoorShutView booking={booking} />;
    case 'collect':
      return <CollectView booking={booking} />;
    case 'unusableKit':
      return <UnusableKitView booking={booking} />;
    case 'door':
      return <DoorView booking={booking} onLeave={tracker.leaveDoor} />;
    case 'briefing':
      return <LessonView booking={booking} onDone={tracker.finishBriefing} />;
    case 'stowing':
      return <StowingView booking={booking} />;
    case 'water':
      return <OnWaterView booking={booking} />;
    default:
      return null;
  }
}
