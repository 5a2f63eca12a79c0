import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices, useUiState } from '../../stores/services';
import { space } from '../../theme';
import { Notice } from './Notice';

const SHOWN_FOR_MS = 3500;

export function Toast() {
  const { uiStore } = useServices();
  const toast = useUiState((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(uiStore.showToast, SHOWN_FOR_MS, null);
    return () => clearTimeout(timer);
  }, [uiStore, toast]);

  return toast ? (
    <View id="toast" style={[styles.toast, { top: insets.top + space.xs }]}>
      <Notice tone="success" icon="check-circle" title={toast} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'none' },
});
