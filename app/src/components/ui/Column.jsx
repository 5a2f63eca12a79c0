import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** The page's column of cards, between the side margins. */
export function Column({ children }) {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: space.md, paddingHorizontal: space.side, paddingTop: space.md },
});
