import { diallableNumber, phoneText } from '@paddlehatch/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../stores/services';
import { Field } from './Field';

/** Shows the number as it is read, since its country may be a guess. */
export function PhoneField({ control, name, hint, ...field }) {
  const { t } = useTranslation();
  const { region } = useServices().device.system.preferences();
  const typed = useWatch({ control, name });
  const guessed = !typed.includes('+') && diallableNumber(typed, region);

  return (
    <Field
      control={control}
      name={name}
      hint={guessed ? t('profile.phoneRead', { number: phoneText(guessed) }) : hint}
      inputMode="tel"
      {...field}
    />
  );
}
