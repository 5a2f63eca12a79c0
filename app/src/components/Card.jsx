import { StyleSheet, View } from 'react-native';

import { colors, radius, shadow, space } from '../theme';
import { Copy } from './Copy';

export function Card({ title, children }) {
  return (
    <View style={styles.card}>
      {title && (
        <Copy role="heading" variant="capitals" color={colors.orangeText}>
          {title}
        </Copy>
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
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
});
