import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../queries/device';
import { colors, radius, space } from '../../theme';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A panel that is open while it is mounted. Without `onClose`, only its own buttons lead on. */
export function Sheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  // A notification or a link can lead to another screen, which the sheet would otherwise cover.
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={() => onClose?.()}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}>
        <Touchable
          aria-hidden
          testID="outside the sheet"
          disabled={!onClose}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + space.md }]}>
          <View style={styles.head}>
            <Typography variant="heading">{title}</Typography>
            {onClose && <RoundButton icon="close" label={t('common.close')} onPress={onClose} />}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    gap: space.lg,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.side,
  },
  content: { gap: space.md, paddingHorizontal: space.side },
});
