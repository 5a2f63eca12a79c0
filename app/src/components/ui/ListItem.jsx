import { StyleSheet, View } from 'react-native';

import { colors, size, space } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A picture, a title and a detail, which a screen reader takes as one. `end` is never a control. */
export function ListItem({ icon, tone, picture, title, detail, end, onPress, ...props }) {
  const content = (
    <>
      {picture ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <Typography variant="strong">{title}</Typography>
        {detail ? <Typography variant="small">{detail}</Typography> : null}
      </View>
      {end ?? (onPress && <Icon name="chevron-right" color={colors.textMuted} />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, styles.target]} {...props}>
      {content}
    </Touchable>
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
