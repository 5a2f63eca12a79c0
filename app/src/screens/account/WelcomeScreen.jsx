import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BeachDrawing } from '../../components/drawings/BeachDrawing';
import { Button } from '../../components/ui/Button';
import { CallButton } from '../../components/ui/CallButton';
import { Headline } from '../../components/ui/Headline';
import { ListItem } from '../../components/ui/ListItem';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useRental, useServices } from '../../stores/services';
import { colors, radius, space } from '../../theme';
import { hasUnansweredEmergency } from '../../tracking/emergency';

const PROMISES = {
  find: 'map-marker-radius-outline',
  open: 'lock-open-variant-outline',
  paddle: 'lifebuoy',
};

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const hero = (
    <View style={styles.hero}>
      <View style={styles.titles}>
        <Headline eyebrow="Paddlehatch" title={t('welcome.title')} />
      </View>
      <BeachDrawing isDoorOpen hasPaddler />
      <View style={styles.lip} />
    </View>
  );
  const footer = (
    <>
      <StillAfloatNotice />
      <Button
        icon="email-outline"
        label={t('welcome.continue')}
        onPress={() => navigation.navigate('Email')}
      />
    </>
  );

  return (
    <Screen heroColor={colors.primary} hero={hero} footer={footer}>
      {Object.entries(PROMISES).map(([name, icon]) => (
        <ListItem
          key={name}
          icon={icon}
          title={t(`welcome.${name}.title`)}
          detail={t(`welcome.${name}.detail`)}
        />
      ))}
    </Screen>
  );
}

/** For a renter whose token was refused while their board is out. */
function StillAfloatNotice() {
  const { t } = useTranslation();
  const { tracker } = useServices();
  const beach = useRental((rental) => rental.booking?.beach);
  const needsAnswer = useRental(hasUnansweredEmergency);
  if (!beach) return null;

  return (
    <Notice title={t('signOut.boardOut')} body={t('welcome.stillAfloat')}>
      <Row>
        <CallButton grow number={beach.emergencyPhone} />
        {needsAnswer && (
          <Button
            grow
            variant="outline"
            label={t('water.headingBack')}
            onPress={tracker.headBack}
          />
        )}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 20, backgroundColor: colors.primary },
  titles: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.side },
  lip: {
    height: space.lg,
    marginTop: -space.md,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.background,
  },
});
