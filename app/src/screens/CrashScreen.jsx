import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/ui/Button';
import { CallButton } from '../components/ui/CallButton';
import { StatusView } from '../components/ui/StatusView';
import { useRental } from '../stores/services';
import { colors, space } from '../theme';

export function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const beach = useRental((rental) => rental.booking?.beach);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          icon="lifebuoy"
          title={t('crash.title')}
          body={t(beach ? 'crash.bodyAfloat' : 'crash.body')}>
          <Button icon="restart" label={t('crash.restart')} onPress={onRestart} />
          {beach && <CallButton number={beach.emergencyPhone} />}
        </StatusView>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: space.side },
});
