import { breakRefusal, reopenRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { Tile, TileRow } from '../ui/TileRow';

export function WaterTiles({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReopen = useClockValue((now) => !reopenRefusal(booking, now));
  const canTakeBreak = useClockValue((now) => !breakRefusal(booking, now));
  const bookingId = booking.id;

  return (
    <TileRow>
      {canTakeBreak && (
        <Tile
          icon="beach"
          label={t('break.take')}
          onPress={() => navigation.navigate('Return', { bookingId, purpose: 'break' })}
        />
      )}
      <AddTimeTile />
      {canReopen && (
        <Tile
          icon="lock-open-variant-outline"
          label={t(booking.beach.flag === 'green' ? 'booking.open' : 'water.getThings')}
          onPress={() => navigation.navigate('Unlock', { bookingId, purpose: 'reopen' })}
        />
      )}
    </TileRow>
  );
}

/** ActiveRentalScreen shows the sheet, because a reminder's link opens it too. */
export function AddTimeTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="clock-plus-outline"
      label={t('addTime.title')}
      onPress={() => navigation.setParams({ sheet: 'addTime' })}
    />
  );
}
