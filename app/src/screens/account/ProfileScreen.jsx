import { partyText, phoneText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonItem } from '../../components/rental/LessonItem';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { DividedList } from '../../components/ui/DividedList';
import { Hero } from '../../components/ui/Hero';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Screen } from '../../components/ui/Screen';
import { Typography } from '../../components/ui/Typography';
import { useProfile } from '../../queries/profile';
import { useSignOut } from '../../queries/session';
import { useRental } from '../../stores/services';
import { colors } from '../../theme';
import { inPhoneZone, joinWithDots } from '../../utils/texts';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useProfile();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const profile = query.data;
  if (!profile) return <QueryStatusScreen query={query} />;

  const hero = (
    <Hero eyebrow={t('tabs.Profile')} title={profile.name}>
      <Typography color={colors.textOnPrimaryMuted}>{profile.email}</Typography>
    </Hero>
  );
  return (
    <Screen heroColor={colors.primary} hero={hero} onRefresh={query.refetch}>
      <Card>
        <DividedList>
          <ListItem
            icon="account-edit-outline"
            title={t('profile.details')}
            detail={joinWithDots(phoneText(profile.phone), partyText(t, profile))}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListItem
            icon="credit-card-outline"
            title={t('payments.title')}
            detail={t('payments.detail')}
            onPress={() => navigation.navigate('Payments')}
          />
          <ListItem
            icon="wallet-outline"
            title={t('savedCards.title')}
            onPress={() => navigation.navigate('SavedCards')}
          />
          <LessonItem />
          <ListItem
            icon="file-document-outline"
            tone={profile.termsCurrent ? 'info' : 'warning'}
            title={t('terms.title')}
            detail={
              profile.termsCurrent
                ? t('terms.acceptedOn', { at: inPhoneZone(profile.termsAcceptedAt) })
                : t('terms.changed')
            }
            onPress={() => navigation.navigate('Terms')}
          />
        </DividedList>
      </Card>
      <Card>
        <DividedList>
          <ListItem
            icon="logout"
            title={t('profile.signOut')}
            onPress={() => setIsSigningOut(true)}
          />
          <ListItem
            icon="trash-can-outline"
            tone="danger"
            title={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteData')}
          />
        </DividedList>
      </Card>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const isAfloat = useRental((rental) => Boolean(rental.booking));
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      body={t('signOut.body')}
      label={t(isAfloat ? 'signOut.anyway' : 'signOut.confirm')}
      variant={isAfloat ? 'danger' : 'main'}
      action={signOut}
      onClose={onClose}>
      {isAfloat && (
        <Notice tone="danger" title={t('signOut.boardOut')} body={t('signOut.boardOutWarning')} />
      )}
    </ConfirmSheet>
  );
}
