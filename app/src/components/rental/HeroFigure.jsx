import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Copy } from '../Copy';

export function HeroFigure({ figure, caption, atEnd }) {
  const align = atEnd && styles.atEnd;
  return (
    <View accessible style={styles.figure}>
      <Copy
        variant="figure"
        color={colors.white}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={align}>
        {figure}
      </Copy>
      <Copy variant="small" color={colors.white} style={align}>
        {caption}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
  atEnd: { textAlign: 'right' },
});
