import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../theme';
import { Typography } from './Typography';

export function PageTitle({ eyebrow, title, lead }) {
  return (
    <View style={styles.titles}>
      {eyebrow && (
        <Typography variant="capitals" color={colors.accentText}>
          {eyebrow}
        </Typography>
      )}
      <Typography variant="title">{title}</Typography>
      {lead && <Typography color={colors.textMuted}>{lead}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: space.xs },
});
