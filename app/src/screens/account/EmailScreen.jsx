import { emailInput } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Field } from '../../components/ui/Field';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendSignInCode } from '../../queries/session';

const schema = z.object({ email: emailInput });

export function EmailScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { email: '' });
  const ask = useSendSignInCode({
    onSuccess: (_nothing, email) => navigation.navigate('Code', { email }),
  });
  const submit = form.handleSubmit(({ email }) => ask.mutate(email));

  return (
    <Screen
      title={t('signIn.title')}
      footer={<Button label={t('signIn.sendCode')} busy={ask.isPending} onPress={submit} />}>
      <PageTitle title={t('signIn.emailTitle')} lead={t('signIn.emailLead')} />
      <Field
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={ask.error} />
    </Screen>
  );
}
