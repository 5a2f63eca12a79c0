import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListItem } from '../ui/ListItem';
import { Pill } from '../ui/Pill';

const LOOKS = {
  unsafe: { icon: 'shield-alert-outline', tone: 'danger', key: 'alerts.unsafe_relay.title' },
  offline: { icon: 'wifi-off', tone: 'danger', key: 'lockers.offline' },
  out_of_service: { icon: 'wrench-outline', tone: 'danger', key: 'lockers.states.out_of_service' },
  open: { icon: 'door-open', tone: 'warning', key: 'lockers.door.open' },
  in_use: { icon: 'waves', tone: 'info', key: 'lockers.states.in_use' },
  available: { icon: 'check', tone: 'success', key: 'lockers.states.available' },
};

/** The one thing about it that matters most. */
function statusOf({ unsafeSettings, online, state, doorClosed }) {
  if (unsafeSettings.length > 0) return 'unsafe';
  if (state === 'out_of_service') return state;
  if (!online) return 'offline';
  return doorClosed === false ? 'open' : state;
}

export function LockerLine({ locker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key, ...look } = LOOKS[statusOf(locker)];
  return (
    <ListItem
      title={locker.name}
      end={
        <View style={styles.status}>
          <Pill {...look} label={t(key)} />
        </View>
      }
      onPress={() => navigation.navigate('Locker', { id: locker.id })}
    />
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '60%' },
});
