import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmergencyCallButton } from '../components/rental/HelpSheet';
import { Button } from '../components/ui/Button';
import { StatusView } from '../components/ui/StatusView';
import { useRental } from '../stores/services';
import { colors, space } from '../theme';

export function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const booking = useRental((rental) => rental.booking);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          icon="lifebuoy"
          title={t('crash.title')}
          body={t(booking ? 'crash.bodyAfloat' : 'crash.body')}>
          <Button icon="restart" label={t('crash.restart')} onPress={onRestart} />
          {booking && <EmergencyCallButton variant="outline" booking={booking} />}
        </StatusView>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: space.side },
});
