import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../../theme';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

/**
 * Keeps a screen clear of the notch, the home bar and the keyboard. A `title` brings the back
 * button, and `heroColor` carries a dark hero up under the status bar.
 */
export function ScreenLayout({ title, titleEnd, heroColor, footer, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}>
      {isFocused && <StatusBar style={heroColor ? 'light' : 'dark'} />}
      <View style={{ height: insets.top, backgroundColor: heroColor }} />
      {title && <TopBar title={title} end={titleEnd} />}
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

function TopBar({ title, end }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <RoundButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <Typography role="heading" variant="action" numberOfLines={2} style={styles.title}>
        {title}
      </Typography>
      {end && <View style={styles.end}>{end}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.side,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  end: { maxWidth: '48%' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.side,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
