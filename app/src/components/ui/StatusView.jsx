import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, space } from '../../theme';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

/** Fills a screen that has one thing to say. Without an icon, it shows that it is waiting. */
export function StatusView({ icon, tone, title, body, children }) {
  useAnnouncement(title);
  return (
    <View style={styles.spotlight}>
      <IconTile icon={icon} tone={tone} size={88}>
        {icon ? undefined : <ActivityIndicator size="large" color={colors.primary} />}
      </IconTile>
      <Typography variant="heading" centered>
        {title}
      </Typography>
      {body ? (
        <Typography color={colors.textMuted} centered>
          {body}
        </Typography>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  spotlight: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.side,
  },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
});
