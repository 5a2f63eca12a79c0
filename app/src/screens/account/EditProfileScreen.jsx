import { phoneText, profileFields, withParty } from '@paddlehatch/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../../components/account/ProfileFields';
import { FormScreen } from '../../components/FormScreen';
import { useProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { api, device, serverData } = useServices();
  const { name, phone, adults, children } = useProfile().data;

  const schema = withParty(profileFields(device.system.preferences().region));
  const form = useSchemaForm(schema, { name, phone: phoneText(phone), adults, children });
  const save = useMutation({ mutationFn: api.account.edit, onSuccess: serverData.keepProfile });

  return (
    <FormScreen title={t('profile.details')} form={form} save={save}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
