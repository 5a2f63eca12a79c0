import { StyleSheet, View } from 'react-native';

import { radius, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** A tinted message. `end` and its children are what can be done about it. */
export function Notice({ tone = 'warning', icon = 'alert-outline', title, body, end, children }) {
  const { tint, edge, text } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint, borderColor: edge }]}>
      <View style={styles.message}>
        <Icon name={icon} size={24} color={text} />
        <View accessible style={styles.words}>
          {title ? <Typography variant="strong">{title}</Typography> : null}
          {body ? (
            <Typography variant="small" color={text}>
              {body}
            </Typography>
          ) : null}
        </View>
        {end}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.lg, borderRadius: radius.control, borderWidth: 1 },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
