import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { BeachDrawing } from './BeachDrawing';
import { Headline } from '../ui/Headline';
import { Typography } from '../ui/Typography';

export function SceneCard({ eyebrow, title, detail, ...drawing }) {
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Headline eyebrow={eyebrow} title={title} />
        <Typography variant="small" color={colors.textOnPrimaryMuted}>
          {detail}
        </Typography>
      </View>
      <BeachDrawing {...drawing} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.primary },
  words: { gap: space.xs, paddingHorizontal: space.xl, paddingTop: space.xl },
});
