import { StyleSheet, View } from 'react-native';

import { tones } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'info', size = 42, children }) {
  const { tint, text } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor: tint };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {children ?? <Icon name={icon} size={size / 2} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
