import { profileFields, withParty } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteAccountSheet } from '../../components/account/DeleteAccountSheet';
import { ProfileFields } from '../../components/account/ProfileFields';
import { Button } from '../../components/ui/Button';
import { CheckboxField } from '../../components/ui/CheckboxField';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Hero } from '../../components/ui/Hero';
import { QueryStatus } from '../../components/ui/QueryStatus';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useProfile, useRegister } from '../../queries/profile';
import { useTerms } from '../../queries/terms';
import { useServices } from '../../stores/services';
import { colors } from '../../theme';

const BLANK = { name: '', phone: '', adults: 1, children: 0, accepted: false };

export function RegistrationScreen({ navigation }) {
  const { t } = useTranslation();
  const { device, session } = useServices();
  const profile = useProfile();
  const terms = useTerms();
  const [isDeleting, setIsDeleting] = useState(false);

  const fields = profileFields(device.system.preferences().region);
  const form = useSchemaForm(
    withParty({ ...fields, accepted: z.literal(true, 'terms_not_accepted') }),
    BLANK,
  );
  const register = useRegister({
    onError({ code }) {
      if (code !== 'terms_outdated') return;
      form.setValue('accepted', false);
      terms.refetch();
    },
  });

  const leave = (
    <Row>
      <Button grow variant="quiet" label={t('registration.otherEmail')} onPress={session.signOut} />
      <Button
        grow
        variant="quiet"
        label={t('deletion.title')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Row>
  );
  if (!profile.data || !terms.data) {
    return (
      <Screen>
        <QueryStatus query={profile.data ? terms : profile} />
        {leave}
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={register.error} />
      <CheckboxField control={form.control} name="accepted" label={t('registration.accept')} />
      <Button
        label={t('registration.submit')}
        busy={register.isPending}
        onPress={form.handleSubmit((details) =>
          register.mutate({ ...details, termsVersion: terms.data.version }),
        )}
      />
    </>
  );
  return (
    <Screen
      heroColor={colors.primary}
      hero={<Hero eyebrow={t('registration.eyebrow')} title={t('registration.title')} />}
      footer={footer}>
      <ProfileFields form={form} />
      <Button
        variant="outline"
        icon="file-document-outline"
        label={t('terms.read')}
        onPress={() => navigation.navigate('RegistrationTerms')}
      />
      {leave}
    </Screen>
  );
}
