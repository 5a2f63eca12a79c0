import { moneyText, placeText, refundableCents } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';
import { Typography } from '../../components/ui/Typography';
import { useBookingList } from '../../queries/bookings';
import { useDeleteAccount } from '../../queries/session';
import { useRental } from '../../stores/services';

export function DeleteDataScreen() {
  const { t, i18n } = useTranslation();
  const isAfloat = useRental((rental) => Boolean(rental.booking));
  const reserved = useBookingList().data?.filter((booking) => booking.state === 'reserved') ?? [];
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useDeleteAccount();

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
          <ListItem
            key={booking.id}
            icon="cash-refund"
            tone="success"
            title={moneyText({ ...booking, amountCents: refundableCents(booking) }, i18n.language)}
            detail={placeText(booking)}
          />
        ))}
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.sure')}
          body={t('deletion.sureDetail')}
          label={t('deletion.confirm')}
          variant="danger"
          action={remove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
