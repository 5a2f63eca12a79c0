import { FLAGS } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { flagLooks } from '../../theme';
import { dotted, momentText, windText } from '../../utils/texts';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { FactRow } from '../FactRow';
import { Row } from '../Row';
import { FlagSheet } from './FlagSheet';

export function FlagCard({ beach, onPress }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(null);
  const moment = useTimed((now) => momentText(t, beach.flagUpdatedAt, now));

  return (
    <Card>
      <FactRow
        title={beach.name}
        detail={dotted(windText(t, beach), beach.offshore && t('weather.offshore'), moment)}
        onPress={onPress}
      />
      <Row>
        {FLAGS.map((flag) => (
          <Chip
            key={flag}
            aria-label={dotted(t(`flags.${flag}`), beach.name)}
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
