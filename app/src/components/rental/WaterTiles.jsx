import { reopenRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { tones } from '../../theme';
import { Pair } from '../Pair';
import { HelpSheet } from './HelpSheet';
import { Tile } from './Tile';

export function WaterTiles({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [needsHelp, setNeedsHelp] = useState(false);
  const canReopen = useTimed((now) => !reopenRefusal(booking, now));
  const bookingId = booking.id;

  return (
    <>
      <Pair>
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
        <Tile
          icon="phone-alert-outline"
          label={t('help.title')}
          color={tones.red.text}
          onPress={() => setNeedsHelp(true)}
        />
      </Pair>
      {needsHelp && <HelpSheet booking={booking} onClose={() => setNeedsHelp(false)} />}
    </>
  );
}
