import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices, useShell } from '../hooks/useServices';
import { space } from '../theme';
import { Notice } from './Notice';

const SHOWN_FOR = 3500;

export function Toast() {
  const { shell } = useServices();
  const toast = useShell((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(shell.showToast, SHOWN_FOR, null);
    return () => clearTimeout(timer);
  }, [shell, toast]);

  return toast ? (
    <View style={[styles.toast, { top: insets.top + space.xs }]}>
      <Notice tone="green" icon="check-circle" title={toast} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'none' },
});
