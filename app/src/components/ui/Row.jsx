import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** Side by side while there is room, and one below the other when text is large. */
export function Row({ apart, noWrap, children }) {
  return (
    <View style={[styles.row, apart && styles.apart, noWrap && styles.noWrap]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  noWrap: { flexWrap: 'nowrap', alignItems: 'stretch' },
  apart: { justifyContent: 'space-between' },
});
