import { cardText } from '@paddlehatch/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  isCardNumberComplete,
  isExpiryComplete,
  schemeOfTyped,
  slashExpiry,
  spaceCardNumber,
} from '../../utils/cardEntry';
import { CheckboxField } from '../ui/CheckboxField';
import { Field } from '../ui/Field';
import { Grid } from '../ui/Grid';
import { ListItem } from '../ui/ListItem';

/** Takes what `useCardForm` returns. */
export function CardFields({ form, cards, savedCard, chooseCard }) {
  const { t } = useTranslation();

  if (savedCard) {
    return (
      <>
        <ListItem
          icon="credit-card-outline"
          title={cardText(savedCard)}
          detail={t('card.useAnother')}
          onPress={() => chooseCard('new')}
        />
        <SecurityCodeField autoFocus control={form.control} />
      </>
    );
  }
  return (
    <>
      {cards.map((card) => (
        <ListItem
          key={card.id}
          icon="credit-card-outline"
          title={cardText(card)}
          onPress={() => chooseCard(card.id)}
        />
      ))}
      <NewCardFields form={form} />
    </>
  );
}

function NewCardFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const scheme = schemeOfTyped(useWatch({ control, name: 'number' }));

  return (
    <>
      <Field
        control={control}
        name="number"
        label={t('card.number')}
        note={scheme?.niceType}
        format={spaceCardNumber}
        onAppended={(text) => isCardNumberComplete(text) && form.setFocus('expiry')}
        autoFocus
        autoComplete="cc-number"
        inputMode="numeric"
      />
      <Grid>
        <Field
          control={control}
          name="expiry"
          label={t('card.expiry')}
          placeholder={t('card.expiryPattern')}
          format={slashExpiry}
          onAppended={(text) => isExpiryComplete(text) && form.setFocus('cvc')}
          autoComplete="cc-exp"
          inputMode="numeric"
        />
        <SecurityCodeField control={control} />
      </Grid>
      <CheckboxField
        control={control}
        name="rememberCard"
        label={t('card.remember')}
        detail={t('card.keptByGateway')}
      />
    </>
  );
}

function SecurityCodeField(field) {
  const { t } = useTranslation();
  return (
    <Field name="cvc" label={t('card.cvc')} autoComplete="cc-csc" inputMode="numeric" {...field} />
  );
}
