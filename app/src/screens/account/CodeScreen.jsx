import { signInCodeInput } from '@paddlehatch/rules';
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

const schema = z.object({ code: signInCodeInput });

export function CodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { api, session, shell } = useServices();
  const form = useSchemaForm(schema, { code: '' });
  const signIn = useMutation({ mutationFn: (code) => session.signIn(email, code) });
  const resend = useMutation({
    mutationFn: () => api.account.askForCode(email),
    onMutate: signIn.reset,
    onSuccess: () => shell.showToast(t('signIn.resent')),
  });
  const submit = form.handleSubmit(({ code }) => signIn.mutate(code));

  return (
    <Screen
      title={t('signIn.title')}
      footer={<Button label={t('signIn.title')} busy={signIn.isPending} onPress={submit} />}>
      <PageTitle title={t('signIn.codeTitle')} lead={t('signIn.codeLead', { email })} />
      <Field
        control={form.control}
        name="code"
        label={t('signIn.code')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <FailureNotice error={signIn.error ?? resend.error} />
      <Button
        variant="quiet"
        label={t('signIn.resend')}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}
