import { FLAGS } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { flagLooks } from '../../theme';
import { joinWithDots, momentText, windText } from '../../utils/texts';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ListItem } from '../ui/ListItem';
import { Row } from '../ui/Row';
import { FlagSheet } from './FlagSheet';

export function FlagCard({ beach, onPress }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(null);
  const moment = useClockValue((now) => momentText(t, beach.flagUpdatedAt, now));

  return (
    <Card>
      <ListItem
        title={beach.name}
        detail={joinWithDots(windText(t, beach), beach.offshore && t('weather.offshore'), moment)}
        onPress={onPress}
      />
      <Row>
        {FLAGS.map((flag) => (
          <Chip
            key={flag}
            aria-label={joinWithDots(t(`flags.${flag}`), beach.name)}
            label={t(`beaches.colours.${flag}`)}
            icon={flagLooks[flag].icon}
            color={flagLooks[flag].fill}
            selected={flag === beach.flag}
            onPress={() => setWanted(flag)}
          />
        ))}
      </Row>
      {wanted && (
        <FlagSheet beach={beach} flag={wanted} onRecall={onPress} onClose={() => setWanted(null)} />
      )}
    </Card>
  );
}
