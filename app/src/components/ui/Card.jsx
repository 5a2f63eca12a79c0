import { StyleSheet, View } from 'react-native';

import { colors, radius, shadow, space, tones } from '../../theme';
import { Typography } from './Typography';

export function Card({ title, tone, children }) {
  return (
    <View style={[styles.card, tone && { borderColor: tones[tone].text }]}>
      {title && (
        <Typography role="heading" variant="capitals" color={colors.accentText}>
          {title}
        </Typography>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
