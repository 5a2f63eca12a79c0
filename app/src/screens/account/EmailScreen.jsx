import { emailInput } from '@paddlehatch/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Field } from '../../components/Field';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';

const schema = z.object({ email: emailInput });

export function EmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useSchemaForm(schema, { email: '' });
  const ask = useMutation({
    mutationFn: api.account.askForCode,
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
      <FailureNotice error={ask.error} />
    </Screen>
  );
}
