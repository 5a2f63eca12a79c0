import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { CallButton } from '../components/CallButton';
import { Spotlight } from '../components/Spotlight';
import { useRental } from '../hooks/useServices';
import { colors, space } from '../theme';

export function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const beach = useRental((rental) => rental.booking?.beach);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <Spotlight
          icon="lifebuoy"
          title={t('crash.title')}
          body={t(beach ? 'crash.bodyAfloat' : 'crash.body')}>
          <Button icon="restart" label={t('crash.restart')} onPress={onRestart} />
          {beach && <CallButton number={beach.emergencyPhone} />}
        </Spotlight>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.side },
});
