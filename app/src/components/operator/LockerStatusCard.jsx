import { lockerText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { useClockValue } from '../../hooks/useClockValue';
import { colors } from '../../theme';
import { momentText } from '../../utils/texts';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { ServiceSheet } from './ServiceSheet';

const STATE_TONES = { available: 'success', in_use: 'info', out_of_service: 'danger' };
const DOORS = {
  true: { name: 'shut', icon: 'door-closed', tone: 'neutral' },
  false: { name: 'open', icon: 'door-open', tone: 'warning' },
  null: { name: 'unknown', icon: 'help', tone: 'neutral' },
};

function connectionText(t, { online, lastSeenAt }, now) {
  if (online) return t('lockers.online');
  return lastSeenAt
    ? t('lockers.lastSeen', { moment: momentText(t, lastSeenAt, now) })
    : t('lockers.neverSeen');
}

export function LockerStatusCard({ locker }) {
  const { t } = useTranslation();
  const [isToggling, setIsToggling] = useState(false);
  const connection = useClockValue((now) => connectionText(t, locker, now));
  const { state, online, withdrawn, unsafeSettings } = locker;
  const door = DOORS[locker.doorClosed];

  return (
    <Card>
      <ListItem
        icon={online ? 'wifi' : 'wifi-off'}
        tone={online ? 'success' : 'danger'}
        title={lockerText(locker)}
        detail={connection}
      />
      <Row>
        <Pill tone={STATE_TONES[state]} label={t(`lockers.states.${state}`)} />
        <Pill tone={door.tone} icon={door.icon} label={t(`lockers.door.${door.name}`)} />
      </Row>
      {unsafeSettings.length > 0 && (
        <Notice
          tone="danger"
          title={t('alerts.unsafe_relay.title')}
          body={unsafeSettings.map((name) => t(`lockers.unsafe.${name}`)).join('\n')}
        />
      )}
      <Row apart>
        <Typography aria-hidden variant="strong">
          {t('lockers.states.out_of_service')}
        </Typography>
        <Switch
          role="switch"
          aria-label={t('lockers.states.out_of_service')}
          value={withdrawn}
          thumbColor={colors.surface}
          trackColor={{ false: colors.inputBorder, true: colors.danger }}
          onValueChange={() => setIsToggling(true)}
        />
      </Row>
      {isToggling && <ServiceSheet locker={locker} onClose={() => setIsToggling(false)} />}
    </Card>
  );
}
