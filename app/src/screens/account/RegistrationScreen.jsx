import { profileFields, withParty } from '@paddlehatch/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ProfileFields } from '../../components/account/ProfileFields';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Hero } from '../../components/Hero';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen } from '../../components/Screen';
import { TickField } from '../../components/TickField';
import { useProfile, useTerms } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme';

const BLANK = { name: '', phone: '', adults: 1, children: 0, accepted: false };

export function RegistrationScreen({ navigation }) {
  const { t } = useTranslation();
  const { api, device, serverData, session } = useServices();
  const profile = useProfile();
  const terms = useTerms();

  const fields = profileFields(device.system.preferences().region);
  const form = useSchemaForm(
    withParty({ ...fields, accepted: z.literal(true, 'terms_not_accepted') }),
    BLANK,
  );
  const register = useMutation({
    mutationFn: (details) => api.account.register({ ...details, termsVersion: terms.data.version }),
    onSuccess: serverData.keepProfile,
    onError({ code }) {
      if (code !== 'terms_outdated') return;
      form.setValue('accepted', false);
      terms.refetch();
    },
  });

  const leave = (
    <Button variant="quiet" label={t('registration.otherEmail')} onPress={session.signOut} />
  );
  if (!profile.data || !terms.data) {
    return (
      <Screen>
        <NotLoaded query={profile.data ? terms : profile} />
        {leave}
      </Screen>
    );
  }

  const footer = (
    <>
      <FailureNotice error={register.error} />
      <TickField control={form.control} name="accepted" label={t('registration.accept')} />
      <Button
        label={t('registration.submit')}
        busy={register.isPending}
        onPress={form.handleSubmit((details) => register.mutate(details))}
      />
    </>
  );
  return (
    <Screen
      heroColor={colors.navy}
      hero={<Hero eyebrow={t('registration.eyebrow')} title={t('registration.title')} />}
      footer={footer}>
      <ProfileFields form={form} />
      <Button
        variant="outline"
        icon="file-document-outline"
        label={t('terms.read')}
        onPress={() => navigation.navigate('Terms')}
      />
      {leave}
    </Screen>
  );
}
