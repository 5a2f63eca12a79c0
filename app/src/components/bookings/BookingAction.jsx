import { canFetchBelongings, flagRefusal, refusalText, windowRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { Button } from '../ui/Button';
import { GuardedButton } from '../ui/GuardedButton';

/** The main action of Booking Detail. */
export function BookingAction({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canFetch = useClockValue((now) => canFetchBelongings(booking, now));
  // Neither distance nor the locker's state disables the button: a tap checks those afresh.
  const obstacle = useClockValue((now) => {
    const refusal = windowRefusal(booking, now) ?? flagRefusal(booking.beach);
    return refusal && refusalText(t, refusal);
  });
  const unlock = (purpose) => navigation.navigate('Unlock', { bookingId: booking.id, purpose });

  if (booking.state === 'reserved') {
    return (
      <GuardedButton
        icon="lock-open-variant-outline"
        label={t('booking.open')}
        obstacle={obstacle}
        onPress={() => unlock('checkIn')}
      />
    );
  }
  if (booking.state === 'active') {
    return (
      <>
        <Button
          variant="outline"
          icon="waves"
          label={t('water.title.calm')}
          onPress={() => navigation.navigate('OnWater')}
        />
        <Button
          icon="keyboard-return"
          label={t('return.title')}
          onPress={() => navigation.navigate('Return', { bookingId: booking.id })}
        />
      </>
    );
  }
  return (
    <>
      {canFetch && (
        <Button
          variant="outline"
          icon="bag-personal-outline"
          label={t('booking.forgot')}
          onPress={() => unlock('reopen')}
        />
      )}
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}
