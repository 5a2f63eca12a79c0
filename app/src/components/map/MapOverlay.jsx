import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme';
import { RoundButton } from '../ui/RoundButton';

/** What floats over the map: a `notice` and the list button above, and its children below. */
export function MapOverlay({ notice, onShowList, children }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const top = useSafeAreaInsets().top + space.sm;
  const bottom = useBottomTabBarHeight() + space.md;

  return (
    <View style={[styles.overlay, { top, bottom }]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={styles.above}>
        {notice && <View style={styles.notice}>{notice}</View>}
        <RoundButton icon="format-list-bulleted" label={t('map.showList')} onPress={onShowList} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.below}
        contentContainerStyle={styles.stack}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.side,
    right: space.side,
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  above: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  notice: { flex: 1 },
  below: { flexGrow: 0 },
  stack: { gap: space.md },
});
