import { cancelGround, moneyText, placeText, refundableCents } from '@paddlehatch/rules';
import { isBefore } from 'date-fns/isBefore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from '../../components/account/DeleteAccountSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';
import { Typography } from '../../components/ui/Typography';
import { useClockValue } from '../../hooks/useClockValue';
import { useBookingList } from '../../queries/bookings';
import { useRental } from '../../stores/services';

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const isAfloat = useRental((rental) => Boolean(rental.booking));
  const reserved = useBookingList().data?.filter((booking) => booking.state === 'reserved') ?? [];
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <Button
      variant="danger"
      label={t('deletion.title')}
      disabledReason={isAfloat && t('refusals.board_out')}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <Card title={t('deletion.goes')}>
        <Typography>{t('deletion.goesDetail')}</Typography>
      </Card>
      <Card title={t('deletion.stays')}>
        <Typography>{t('deletion.staysDetail')}</Typography>
      </Card>
      <Card title={t('deletion.refunded')}>
        <Typography>{t('deletion.refundedDetail')}</Typography>
        {reserved.map((booking) => (
          <ReservationFate key={booking.id} booking={booking} />
        ))}
      </Card>
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}

function ReservationFate({ booking }) {
  const { t, i18n } = useTranslation();
  const isRefunded = useClockValue(
    (now) =>
      isBefore(now, booking.startAt) || booking.turnedAway || cancelGround(booking, now) !== null,
  );
  if (!isRefunded) {
    return (
      <ListItem
        icon="cash-remove"
        tone="warning"
        title={t('deletion.begun')}
        detail={placeText(booking)}
      />
    );
  }
  const amount = { amountCents: refundableCents(booking), currency: booking.currency };
  return (
    <ListItem
      icon="cash-refund"
      tone="success"
      title={moneyText(amount, i18n.language)}
      detail={placeText(booking)}
    />
  );
}
