import { signInCodeInput } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Field } from '../../components/ui/Field';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendSignInCode, useSignIn } from '../../queries/session';
import { useServices } from '../../stores/services';

const schema = z.object({ code: signInCodeInput });

export function CodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { uiStore } = useServices();
  const form = useSchemaForm(schema, { code: '' });
  const signIn = useSignIn(email);
  const resend = useSendSignInCode({
    onMutate: signIn.reset,
    onSuccess: () => uiStore.showToast(t('signIn.resent')),
  });
  const submit = form.handleSubmit(({ code }) => {
    if (!signIn.isPending) signIn.mutate(code);
  });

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
        onTyped={(text) => signInCodeInput.safeParse(text).success && submit()}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={signIn.error ?? resend.error} />
      <Button
        variant="quiet"
        label={t('signIn.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
    </Screen>
  );
}
