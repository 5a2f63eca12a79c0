import { StyleSheet, View } from 'react-native';

import { colors, space } from '../theme';
import { Copy } from './Copy';

export function PageTitle({ title, lead }) {
  return (
    <View style={styles.titles}>
      <Copy variant="title">{title}</Copy>
      {lead && <Copy color={colors.muted}>{lead}</Copy>}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: space.xs },
});
