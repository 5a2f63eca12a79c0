import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { Field } from '../Field';
import { PartyFields } from '../PartyFields';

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
        <Field
          control={form.control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          autoComplete="tel"
          inputMode="tel"
        />
      </Card>
      <Card title={t('profile.party')}>
        <PartyFields control={form.control} />
      </Card>
    </>
  );
}
