import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../theme';

const MIN_COLUMN_WIDTH = 130;

/** Equal columns, which become rows on a narrow phone or when text is large. */
export function Grid({ children }) {
  const { fontScale } = useWindowDimensions();
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
