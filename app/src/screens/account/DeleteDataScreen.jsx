import { moneyText, placeText, refundableCents } from '@paddlehatch/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Copy } from '../../components/Copy';
import { FactRow } from '../../components/FactRow';
import { GuardedButton } from '../../components/GuardedButton';
import { Screen } from '../../components/Screen';
import { useBookingList } from '../../hooks/useBookings';
import { useRental, useServices } from '../../hooks/useServices';

export function DeleteDataScreen() {
  const { t, i18n } = useTranslation();
  const { session } = useServices();
  const isAfloat = useRental((rental) => Boolean(rental.booking));
  const reserved = useBookingList().data?.filter((booking) => booking.state === 'reserved') ?? [];
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useMutation({ mutationFn: session.deleteAccount });

  const footer = (
    <GuardedButton
      variant="danger"
      label={t('deletion.title')}
      obstacle={isAfloat && t('refusals.board_out')}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <Card title={t('deletion.goes')}>
        <Copy>{t('deletion.goesDetail')}</Copy>
      </Card>
      <Card title={t('deletion.stays')}>
        <Copy>{t('deletion.staysDetail')}</Copy>
      </Card>
      <Card title={t('deletion.refunded')}>
        <Copy>{t('deletion.refundedDetail')}</Copy>
        {reserved.map((booking) => (
          <FactRow
            key={booking.id}
            icon="cash-refund"
            tone="green"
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
