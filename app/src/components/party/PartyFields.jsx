import { MAX_ADULTS, MAX_CHILDREN, partyRefusal } from '@paddlehatch/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../ui/FieldError';
import { Stepper } from '../ui/Stepper';

export function PartyFields({ control, disabled, onChange }) {
  const { t } = useTranslation();
  const adults = useController({ control, name: 'adults', rules: { onChange } }).field;
  const children = useController({ control, name: 'children', rules: { onChange } }).field;
  const refusal = partyRefusal({ adults: adults.value, children: children.value });

  return (
    <>
      <Stepper
        label={t('party.adults')}
        min={1}
        max={MAX_ADULTS}
        value={adults.value}
        disabled={disabled}
        onChange={adults.onChange}
      />
      <Stepper
        label={t('party.children')}
        min={0}
        max={MAX_CHILDREN}
        value={children.value}
        disabled={disabled}
        onChange={children.onChange}
      />
      <FieldError error={refusal && { message: refusal.code }} />
    </>
  );
}
