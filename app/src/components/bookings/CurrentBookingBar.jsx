import { lockerProblem, placeText, windowRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClockValue } from '../../hooks/useClockValue';
import { useBookingList } from '../../queries/bookings';
import { usePayment, useRental } from '../../stores/services';
import { colors, radius, shadow, size, space } from '../../theme';
import { emergencyOf } from '../../tracking/emergency';
import { statusText } from '../../utils/bookingStatus';
import { joinWithDots } from '../../utils/texts';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

function titleFor(t, { booking, emergency, now }) {
  if (booking.state === 'reserved') {
    const problem = lockerProblem(booking, now);
    return joinWithDots(t('booking.windowOpen'), problem && t(`booking.problems.${problem.code}`));
  }
  if (emergency) return t(`water.title.${emergency}`);
  return booking.phase === 'out' ? t('water.title.calm') : statusText(t, booking);
}

/** Keeps the active rental, a payment or the booking that can be opened now one tap from every tab. */
export function CurrentBookingBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const active = useRental((rental) => rental.booking);
  const emergency = useRental(emergencyOf);
  const payment = usePayment();
  const bookings = useBookingList().data ?? [];
  const readyIndex = useClockValue((now) =>
    bookings.findIndex((booking) => booking.state === 'reserved' && !windowRefusal(booking, now)),
  );

  const booking = active ?? bookings[readyIndex];
  const title = useClockValue((now) => booking && titleFor(t, { booking, emergency, now }));
  if (payment && !active) {
    const paymentTitle = t(`payment.${payment.stage}.title`);
    return (
      <Bar
        icon="credit-card-outline"
        title={paymentTitle}
        label={paymentTitle}
        onPress={() => navigation.navigate('Payment')}
      />
    );
  }
  if (!booking) return null;
  return (
    <Bar
      icon={active ? 'waves' : 'lock-open-variant-outline'}
      title={title}
      label={joinWithDots(title, placeText(booking))}
      isUrgent={Boolean(emergency)}
      onPress={() =>
        navigation.navigate(active ? 'ActiveRental' : 'BookingDetail', { bookingId: booking.id })
      }
    />
  );
}

function Bar({ icon, title, label, isUrgent, onPress }) {
  const fill = isUrgent ? colors.danger : colors.surface;
  const text = isUrgent ? colors.textOnPrimary : colors.primary;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.bar, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <Typography variant="strong" color={text} style={styles.title}>
        {title}
      </Typography>
      <Icon name="chevron-right" color={text} />
    </Touchable>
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
    borderColor: colors.primary,
  },
  title: { flex: 1 },
});
