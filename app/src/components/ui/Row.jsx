import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** Side by side while there is room, and one below the other when text is large. */
export function Row({ apart, children }) {
  return <View style={[styles.row, apart && styles.apart]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  apart: { justifyContent: 'space-between' },
});
