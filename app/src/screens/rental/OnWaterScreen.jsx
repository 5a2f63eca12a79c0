import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Card } from '../../components/Card';
import { WaterAction } from '../../components/rental/WaterAction';
import { WaterHero } from '../../components/rental/WaterHero';
import { WaterNotices } from '../../components/rental/WaterNotices';
import { WaterTiles } from '../../components/rental/WaterTiles';
import { WayBack } from '../../components/rental/WayBack';
import { Screen } from '../../components/Screen';
import { useRental } from '../../hooks/useServices';
import { overBookings } from '../../navigation/destinations';
import { colors } from '../../theme';
import { emergencyOf } from '../../tracking/emergency';

/** Shows only what the tracker has saved, so all of it works without a connection. */
export function OnWaterScreen({ navigation }) {
  const booking = useRental((rental) => rental.booking);
  const endedId = useRental((rental) => rental.endedId);
  const emergency = useRental(emergencyOf);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (booking || !isFocused) return;
    if (endedId) navigation.reset(overBookings('BookingDetail', { bookingId: endedId }));
    else navigation.popToTop();
  }, [booking, endedId, isFocused, navigation]);
  if (!booking) return null;

  const color = emergency ? colors.alarm : colors.navy;
  return (
    <Screen
      heroColor={color}
      hero={<WaterHero booking={booking} emergency={emergency} color={color} />}
      footer={<WaterAction booking={booking} emergency={emergency} />}>
      <WaterNotices booking={booking} />
      {emergency && (
        <Card>
          <WayBack locker={booking.locker} tone="red" />
        </Card>
      )}
      <WaterTiles booking={booking} />
    </Screen>
  );
}
