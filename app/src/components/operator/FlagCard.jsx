import { FLAGS } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { flagLooks } from '../../theme';
import { conditionsText, joinLines, joinWithDots } from '../../utils/texts';
import { ClosureNotice } from '../beach/ClosureNotice';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ListItem } from '../ui/ListItem';
import { Row } from '../ui/Row';
import { FlagSheet } from './FlagSheet';

export function FlagCard({ beach, onPress }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(null);
  const conditions = useClockValue((now) => conditionsText(t, beach, now));

  return (
    <Card>
      <ListItem
        title={beach.name}
        detail={joinLines(conditions, beach.offshore && t('weather.offshore'))}
        onPress={onPress}
      />
      {onPress && <ClosureNotice beach={beach} />}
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
