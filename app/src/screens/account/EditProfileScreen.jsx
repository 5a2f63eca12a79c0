import { phoneText, profileFields, withParty } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../../components/account/ProfileFields';
import { FormScreen } from '../../components/ui/FormScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useEditProfile, useProfile } from '../../queries/profile';
import { useServices } from '../../stores/services';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { name, phone, adults, children } = useProfile().data;

  const schema = withParty(profileFields(device.system.preferences().region));
  const form = useSchemaForm(schema, { name, phone: phoneText(phone), adults, children });
  const save = useEditProfile();

  return (
    <FormScreen title={t('profile.details')} form={form} save={save}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
