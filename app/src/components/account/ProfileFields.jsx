import { useTranslation } from 'react-i18next';

import { PartyFields } from '../party/PartyFields';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { PhoneField } from '../ui/PhoneField';

export function ProfileFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Field
          control={form.control}
          name="name"
          label={t('profile.name')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <PhoneField
          control={form.control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          autoComplete="tel"
        />
      </Card>
      <Card title={t('profile.party')}>
        <PartyFields control={form.control} />
      </Card>
    </>
  );
}
