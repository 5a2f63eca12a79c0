import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Sheet } from '../ui/Sheet';
import { StatusView } from '../ui/StatusView';
import { CardFields } from './CardFields';

/** `card` is from `useCardForm`, and `checkout` from `useCheckout`. Its children go above the card. */
export function CardSheet({ title, card, price, checkout, onPay, onClose, children }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={checkout.error} />
      <Button
        icon="lock-outline"
        label={t('card.pay', { price })}
        busy={checkout.isSending}
        onPress={card.form.handleSubmit(onPay)}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {checkout.isSending ? (
        <StatusView title={t('payment.sending.title')} body={t('payment.sending.detail')} />
      ) : (
        <>
          {children}
          <CardFields {...card} />
        </>
      )}
    </Sheet>
  );
}
