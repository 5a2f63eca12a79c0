import { MAX_LOAD_KG, rentalPrice, withParty } from '@paddlehatch/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CallOperatorButton } from '../../components/bookings/ContactButtons';
import { CardSheet } from '../../components/checkout/CardSheet';
import { OrderCard } from '../../components/checkout/OrderCard';
import { StartNowWarning } from '../../components/checkout/StartNowWarning';
import { JacketNotice } from '../../components/party/JacketNotice';
import { PartyFields } from '../../components/party/PartyFields';
import { PaymentNotice } from '../../components/payments/PaymentNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CheckboxField } from '../../components/ui/CheckboxField';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useCardForm } from '../../hooks/useCardForm';
import { useCheckout } from '../../hooks/useCheckout';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLockerMap } from '../../queries/lockers';
import { useProfile } from '../../queries/profile';
import { useServices } from '../../stores/services';
import { overBookings } from '../../utils/routes';

const partySchema = withParty({ weightConfirmed: z.literal(true, 'weight_unconfirmed') });

export function BookingConfirmScreen({ navigation, route }) {
  const { slot, hours } = route.params;
  const lockerId = route.params.locker.id;
  const { t } = useTranslation();
  const { api } = useServices();
  const { data: profile } = useProfile();
  // The map has its newest price, unless it has just been retired.
  const locker =
    useLockerMap().query.data.lockers.find(({ id }) => id === lockerId) ?? route.params.locker;
  const [isPaying, setIsPaying] = useState(false);

  const party = useSchemaForm(partySchema, {
    adults: profile.adults,
    children: profile.children,
    ...route.params.party,
    weightConfirmed: false,
  });
  const chosenParty = useWatch({ control: party.control });
  const isGroup = chosenParty.adults + chosenParty.children > 1;
  // The form lives here, so that closing the sheet or reading new Terms loses nothing.
  const card = useCardForm();
  const closeSheet = () => setIsPaying(false);

  const checkout = useCheckout({
    onPaid(bookingId) {
      closeSheet();
      navigation.reset(overBookings('BookingDetail', { bookingId }));
    },
    onUnsettled: closeSheet,
    onRefused({ code }) {
      if (code === 'card_declined') card.form.setValue('cvc', '');
      setIsPaying(code !== 'terms_outdated');
    },
  });

  const { beach } = locker;
  const price = rentalPrice(beach, hours);

  function pay(cardFields) {
    const order = {
      ...chosenParty,
      jacketsConfirmed: isGroup,
      lockerId,
      hours,
      startAt: slot.isNow ? null : slot.startAt,
    };
    checkout.pay({
      purchase: {
        ...price,
        beachName: beach.name,
        lockerName: locker.name,
        startAt: slot.startAt,
        endAt: slot.endAt,
      },
      send: (paymentFields) => api.checkout.book({ ...order, ...cardFields, ...paymentFields }),
    });
  }

  const wayOn = profile.termsCurrent ? (
    <>
      <CheckboxField
        control={party.control}
        name="weightConfirmed"
        label={t(isGroup ? 'confirm.weightAndJackets' : 'confirm.weight', { kg: MAX_LOAD_KG })}
      />
      <Button
        icon="credit-card-outline"
        label={t('confirm.toPayment')}
        onPress={party.handleSubmit(() => setIsPaying(true))}
      />
    </>
  ) : (
    <>
      <Notice tone="info" icon="file-document-outline" body={t('refusals.terms_outdated')} />
      <Button label={t('terms.read')} onPress={() => navigation.navigate('Terms')} />
    </>
  );
  let footer = wayOn;
  if (checkout.payment) footer = <PaymentNotice body={t('payment.locksOrder')} />;
  else if (profile.blocked) {
    footer = (
      <Notice tone="danger" body={t('refusals.renter_blocked')}>
        <CallOperatorButton beach={beach} />
      </Notice>
    );
  }

  return (
    <Screen title={t('confirm.title')} footer={footer}>
      {slot.isNow && <StartNowWarning locker={locker} slot={slot} />}
      {beach.flag !== 'green' && (
        <Notice
          icon="flag-outline"
          title={t(`flags.${beach.flag}`)}
          body={t('confirm.flagNotice')}
        />
      )}
      <OrderCard locker={locker} slot={slot} hours={hours} price={price} />
      <Card title={t('confirm.party')}>
        <PartyFields
          control={party.control}
          disabled={Boolean(checkout.payment)}
          onChange={() => party.setValue('weightConfirmed', false)}
        />
        <JacketNotice party={chosenParty} />
      </Card>
      {isPaying && (
        <CardSheet card={card} price={price} checkout={checkout} onPay={pay} onClose={closeSheet} />
      )}
    </Screen>
  );
}
