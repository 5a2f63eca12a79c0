import { StyleSheet, View } from 'react-native';

import { colors, size, space } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * A picture, a title and a detail, which a screen reader takes as one. `end` is never a control.
 * `action` is one, and stands beside the rest.
 */
export function ListItem({ action, ...item }) {
  if (!action) return <Item {...item} />;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Item end={false} {...item} />
      </View>
      {action}
    </View>
  );
}

function Item({ icon, tone, picture, title, detail, end, onPress, ...props }) {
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

  if (!onPress) {
    return (
      <View accessible style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.target]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  target: { minHeight: size.target },
  words: { flex: 1 },
});
