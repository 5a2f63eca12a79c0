import { StyleSheet, View } from 'react-native';

import { colors, size, space } from '../theme';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Tap } from './Tap';

/** A picture, a title and a detail, which a screen reader takes as one. `end` is never a control. */
export function FactRow({ icon, tone, picture, title, detail, end, onPress, ...props }) {
  const content = (
    <>
      {picture ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <Copy variant="strong">{title}</Copy>
        {detail ? <Copy variant="small">{detail}</Copy> : null}
      </View>
      {end ?? (onPress && <Icon name="chevron-right" color={colors.muted} />)}
    </>
  );

  return onPress ? (
    <Tap onPress={onPress} style={[styles.row, styles.target]} {...props}>
      {content}
    </Tap>
  ) : (
    <View accessible style={styles.row} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  target: { minHeight: size.target },
  words: { flex: 1 },
});
