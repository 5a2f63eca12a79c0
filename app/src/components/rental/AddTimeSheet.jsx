import { ADDED_MINUTES, moneyText, refusalText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCardForm } from '../../hooks/useCardForm';
import { useCheckout } from '../../hooks/useCheckout';
import { useClockValue } from '../../hooks/useClockValue';
import { useAddedTimeOffer } from '../../queries/bookings';
import { useServices } from '../../stores/services';
import { momentText } from '../../utils/texts';
import { CardFields } from '../checkout/CardFields';
import { PayButton, WhileNotSending } from '../checkout/CardSheet';
import { Chip } from '../ui/Chip';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { QueryStatus } from '../ui/QueryStatus';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

export function AddTimeSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const { api, uiStore } = useServices();
  const navigation = useNavigation();
  const offer = useAddedTimeOffer(booking);
  const card = useCardForm();
  const [minutes, setMinutes] = useState(ADDED_MINUTES[0]);

  const checkout = useCheckout({
    onUnsettled: onClose,
    onRefused: () => offer.refetch(),
    onPaid(bookingId) {
      onClose();
      // An older payment, for another booking, can come back in this one's place.
      if (bookingId === booking.id) uiStore.showToast(t('addTime.added'));
      else navigation.navigate('BookingDetail', { bookingId });
    },
  });

  const title = t('addTime.title');
  const chosen =
    offer.data?.options.find((option) => option.minutes === minutes && !option.refusal) ??
    offer.data?.options[0];

  let obstacle = null;
  if (checkout.payment && !checkout.isSending) obstacle = <Notice body={t('payment.locksOrder')} />;
  else if (!chosen) obstacle = <QueryStatus query={offer} />;
  else if (chosen.refusal) {
    obstacle = <Notice title={t('addTime.cannot')} body={refusalText(t, chosen.refusal)} />;
  }
  if (obstacle) {
    return (
      <Sheet title={title} onClose={onClose}>
        {obstacle}
      </Sheet>
    );
  }

  function pay(cardFields) {
    const { beach, locker } = booking;
    checkout.pay({
      purchase: {
        ...chosen.price,
        addedMinutes: chosen.minutes,
        beachName: beach.name,
        lockerName: locker.name,
      },
      send: (paymentFields) =>
        api.checkout.addTime(booking.id, {
          minutes: chosen.minutes,
          ...cardFields,
          ...paymentFields,
        }),
    });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<PayButton card={card} price={chosen.price} checkout={checkout} onPay={pay} />}>
      <WhileNotSending checkout={checkout}>
        <LengthChoice offer={offer.data} chosen={chosen} onChoose={setMinutes} />
        <CardFields {...card} />
      </WhileNotSending>
    </Sheet>
  );
}

function LengthChoice({ offer, chosen, onChoose }) {
  const { t, i18n } = useTranslation();
  const { options, freeUntil } = offer;
  const { refusal } = options.at(-1);
  const moment = useClockValue((now) => freeUntil && momentText(t, freeUntil, now));
  const detail = refusal ? refusalText(t, refusal) : moment && t('addTime.freeUntil', { moment });

  return (
    <>
      <Row>
        {options.map((option) => (
          <Chip
            key={option.minutes}
            label={t(`addTime.lengths.${option.minutes}`)}
            caption={moneyText(option.price, i18n.language)}
            selected={option === chosen}
            disabled={Boolean(option.refusal)}
            onPress={() => onChoose(option.minutes)}
          />
        ))}
      </Row>
      <ListItem icon="clock-outline" title={t('addTime.until', chosen)} detail={detail} />
    </>
  );
}
