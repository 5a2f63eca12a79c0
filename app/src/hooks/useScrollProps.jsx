import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme';

/** What scroll views and lists share: pull to refresh, and room for whatever floats over their end. */
export function useScrollProps({ onRefresh, hasFooter }) {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const covered = hasFooter ? 0 : (tabBarHeight ?? insets.bottom);
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, paddingBottom: covered + space.lg },
    refreshControl: onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />,
  };
}
