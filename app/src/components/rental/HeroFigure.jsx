import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Copy } from '../Copy';

export function HeroFigure({ figure, caption, atEnd }) {
  return (
    <View accessible style={[styles.figure, atEnd && styles.atEnd]}>
      <Copy variant="figure" color={colors.white}>
        {figure}
      </Copy>
      <Copy variant="small" color={colors.white}>
        {caption}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  atEnd: { alignItems: 'flex-end', marginLeft: 'auto' },
});
