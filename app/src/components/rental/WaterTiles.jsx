import { reopenRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClockValue } from '../../hooks/useClockValue';
import { colors, radius, shadow, space } from '../../theme';
import { Grid } from '../ui/Grid';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export function WaterTiles({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReopen = useClockValue((now) => !reopenRefusal(booking, now));
  const bookingId = booking.id;

  return (
    <Grid>
      {canReopen && (
        <Tile
          icon="lock-open-variant-outline"
          label={t(booking.beach.flag === 'green' ? 'water.openAgain' : 'water.getThings')}
          onPress={() => navigation.navigate('Unlock', { bookingId, purpose: 'reopen' })}
        />
      )}
      <Tile
        icon="lifebuoy"
        label={t('briefing.tips')}
        onPress={() => navigation.navigate('Briefing', { bookingId })}
      />
      <Tile
        icon="message-alert-outline"
        label={t('report.title')}
        onPress={() => navigation.navigate('Report', { bookingId })}
      />
    </Grid>
  );
}

function Tile({ icon, label, color = colors.primary, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} color={color} />
      <Typography variant="strong" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadow,
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
