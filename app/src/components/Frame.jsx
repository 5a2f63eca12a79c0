import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../theme';
import { TopBar } from './TopBar';

/**
 * Keeps a screen clear of the notch, the home bar and the keyboard. A `title` brings the back
 * button, and `heroColor` carries a dark hero up under the status bar.
 */
export function Frame({ title, heroColor, footer, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}>
      {isFocused && <StatusBar style={heroColor ? 'light' : 'dark'} />}
      <View style={{ height: insets.top, backgroundColor: heroColor }} />
      {title && <TopBar title={title} />}
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.side,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
});
