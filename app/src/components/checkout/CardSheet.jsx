import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Sheet } from '../ui/Sheet';
import { StatusView } from '../ui/StatusView';
import { CardFields } from './CardFields';

/** `card` is from `useCardForm`, and `checkout` from `useCheckout`. */
export function CardSheet({ card, price, checkout, onPay, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('card.title')}
      footer={<PayButton card={card} price={price} checkout={checkout} onPay={onPay} />}
      onClose={onClose}>
      <WhileNotSending checkout={checkout}>
        <CardFields {...card} />
      </WhileNotSending>
    </Sheet>
  );
}

export function PayButton({ card, price, checkout, onPay }) {
  const { t } = useTranslation();
  return (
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
}

/** Takes the form away while its order is on its way, since a change would be ignored. */
export function WhileNotSending({ checkout, children }) {
  const { t } = useTranslation();
  if (!checkout.isSending) return children;
  return <StatusView title={t('payment.sending.title')} body={t('payment.sending.detail')} />;
}
