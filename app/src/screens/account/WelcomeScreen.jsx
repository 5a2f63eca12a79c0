import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { BeachDrawing } from '../../components/drawings/BeachDrawing';
import { FactRow } from '../../components/FactRow';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { colors, radius, space } from '../../theme';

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
      <BeachDrawing />
      <View style={styles.lip} />
    </View>
  );
  const footer = (
    <Button
      icon="email-outline"
      label={t('welcome.continue')}
      onPress={() => navigation.navigate('Email')}
    />
  );

  return (
    <Screen heroColor={colors.navy} hero={hero} footer={footer}>
      {Object.entries(PROMISES).map(([name, icon]) => (
        <FactRow
          key={name}
          icon={icon}
          title={t(`welcome.${name}.title`)}
          detail={t(`welcome.${name}.detail`)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 20, backgroundColor: colors.navy },
  titles: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.side },
  lip: {
    height: space.lg,
    marginTop: -space.md,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.page,
  },
});
