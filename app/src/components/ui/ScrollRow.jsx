import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../theme';

/** A row that scrolls sideways, from one edge of the screen to the other. */
export function ScrollRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.side },
  row: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.side },
});
