import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../theme';
import { Copy } from './Copy';
import { BeachDrawing } from './drawings/BeachDrawing';
import { Headline } from './Headline';

export function SceneCard({ eyebrow, title, detail, door }) {
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Headline eyebrow={eyebrow} title={title} />
        <Copy variant="small" color={colors.mist}>
          {detail}
        </Copy>
      </View>
      <BeachDrawing door={door} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.navy },
  words: { gap: space.xs, paddingHorizontal: space.xl, paddingTop: space.xl },
});
