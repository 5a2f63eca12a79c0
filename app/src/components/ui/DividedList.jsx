import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';

/** Draws a line between its children. */
export function DividedList({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <View style={styles.line} />}
      {child}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.border },
});
