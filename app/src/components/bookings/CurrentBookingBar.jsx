import { placeText, windowRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBookingList } from '../../hooks/useBookings';
import { useRental } from '../../hooks/useServices';
import { useTimed } from '../../hooks/useTimed';
import { colors, radius, shadow, size, space } from '../../theme';
import { emergencyOf } from '../../tracking/emergency';
import { dotted } from '../../utils/texts';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Tap } from '../Tap';

/** Keeps the active rental, or the booking that can be opened now, one tap from every tab. */
export function CurrentBookingBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const active = useRental((rental) => rental.booking);
  const emergency = useRental(emergencyOf);
  const bookings = useBookingList().data ?? [];
  const readyIndex = useTimed((now) =>
    bookings.findIndex((booking) => booking.state === 'reserved' && !windowRefusal(booking, now)),
  );

  const booking = active ?? bookings[readyIndex];
  if (!booking) return null;

  const title = active ? t(`water.title.${emergency ?? 'calm'}`) : t('booking.windowOpen');
  const [fill, text] = emergency ? [colors.red, colors.white] : [colors.white, colors.navy];
  return (
    <Tap
      aria-label={dotted(title, placeText(booking))}
      onPress={() =>
        navigation.navigate(active ? 'OnWater' : 'BookingDetail', { bookingId: booking.id })
      }
      style={[styles.bar, { backgroundColor: fill }]}>
      <Icon name={active ? 'waves' : 'lock-open-variant-outline'} color={text} />
      <Copy variant="strong" color={text} style={styles.title}>
        {title}
      </Copy>
      <Icon name="chevron-right" color={text} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.navy,
  },
  title: { flex: 1 },
});
