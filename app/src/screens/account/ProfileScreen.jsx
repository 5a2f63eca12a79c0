import { phoneText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '../../components/account/SignOutSheet';
import { Card } from '../../components/Card';
import { Copy } from '../../components/Copy';
import { Divided } from '../../components/Divided';
import { FactRow } from '../../components/FactRow';
import { Hero } from '../../components/Hero';
import { NotLoadedScreen } from '../../components/NotLoadedScreen';
import { Screen } from '../../components/Screen';
import { useProfile } from '../../hooks/useProfile';
import { colors } from '../../theme';
import { dotted, inPhoneZone, partyText } from '../../utils/texts';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useProfile();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const profile = query.data;
  if (!profile) return <NotLoadedScreen query={query} />;

  const hero = (
    <Hero eyebrow={t('tabs.Profile')} title={profile.name}>
      <Copy color={colors.mist}>{profile.email}</Copy>
    </Hero>
  );
  return (
    <Screen heroColor={colors.navy} hero={hero} onRefresh={query.refetch}>
      <Card>
        <Divided>
          <FactRow
            icon="account-edit-outline"
            title={t('profile.details')}
            detail={dotted(phoneText(profile.phone), partyText(t, profile))}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <FactRow
            icon="credit-card-outline"
            title={t('payments.title')}
            detail={t('payments.detail')}
            onPress={() => navigation.navigate('Payments')}
          />
          <FactRow
            icon="file-document-outline"
            tone={profile.termsCurrent ? 'navy' : 'gold'}
            title={t('terms.title')}
            detail={
              profile.termsCurrent
                ? t('terms.acceptedOn', { at: inPhoneZone(profile.termsAcceptedAt) })
                : t('terms.changed')
            }
            onPress={() => navigation.navigate('Terms')}
          />
        </Divided>
      </Card>
      <Card>
        <Divided>
          <FactRow
            icon="logout"
            title={t('profile.signOut')}
            onPress={() => setIsSigningOut(true)}
          />
          <FactRow
            icon="trash-can-outline"
            tone="red"
            title={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteData')}
          />
        </Divided>
      </Card>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
