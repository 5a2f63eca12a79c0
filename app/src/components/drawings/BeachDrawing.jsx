import { beachSceneSvg } from '@paddlehatch/rules';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export function BeachDrawing(scene) {
  return (
    <View aria-hidden style={styles.drawing}>
      <SvgXml xml={beachSceneSvg(scene)} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: 390 / 180 },
});
