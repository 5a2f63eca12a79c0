import { lockerText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { colors } from '../../theme';
import { momentText } from '../../utils/texts';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { ServiceSheet } from './ServiceSheet';

const STATE_TONES = { available: 'green', in_use: 'navy', out_of_service: 'red' };
const DOORS = {
  true: { name: 'shut', icon: 'door-closed', tone: 'grey' },
  false: { name: 'open', icon: 'door-open', tone: 'gold' },
  null: { name: 'unknown', icon: 'help', tone: 'grey' },
};

function connectionText(t, { online, lastSeenAt }, now) {
  if (online) return t('lockers.online');
  return lastSeenAt
    ? t('lockers.lastSeen', { moment: momentText(t, lastSeenAt, now) })
    : t('lockers.neverSeen');
}

export function LockerStatusCard({ locker, onPress }) {
  const { t } = useTranslation();
  const [isToggling, setIsToggling] = useState(false);
  const connection = useTimed((now) => connectionText(t, locker, now));
  const { state, online, withdrawn, unsafeSettings } = locker;
  const door = DOORS[locker.doorClosed];

  return (
    <Card>
      <FactRow
        icon={online ? 'wifi' : 'wifi-off'}
        tone={online ? 'green' : 'red'}
        title={lockerText(locker)}
        detail={connection}
        onPress={onPress}
      />
      <Row>
        <Pill tone={STATE_TONES[state]} label={t(`lockers.states.${state}`)} />
        <Pill tone={door.tone} icon={door.icon} label={t(`lockers.door.${door.name}`)} />
      </Row>
      {unsafeSettings.length > 0 && (
        <Notice
          tone="red"
          title={t('alerts.unsafe_relay.title')}
          body={unsafeSettings.map((name) => t(`lockers.unsafe.${name}`)).join('\n')}
        />
      )}
      <FactRow
        role="switch"
        aria-checked={withdrawn}
        title={t('lockers.states.out_of_service')}
        end={
          <Icon
            name={withdrawn ? 'toggle-switch' : 'toggle-switch-off'}
            size={48}
            color={withdrawn ? colors.red : colors.inputEdge}
          />
        }
        onPress={() => setIsToggling(true)}
      />
      {isToggling && <ServiceSheet locker={locker} onClose={() => setIsToggling(false)} />}
    </Card>
  );
}
