import { checkInWindow, OPENING_RADIUS_M, windowRefusal } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useDistanceTo } from '../../hooks/useOwnPosition';
import { flagLooks, tones } from '../../theme';
import { momentText } from '../../utils/texts';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';

const WINDOWS = {
  too_early: { standing: 'open', title: 'booking.windowAhead', detail: 'booking.between' },
  now: { standing: 'met', title: 'booking.windowOpen', detail: 'booking.until' },
  too_late: { standing: 'unmet', title: 'booking.windowClosed', detail: 'booking.between' },
};

/** What opening the locker depends on, each shown as met or not. */
export function ConditionsCard({ booking }) {
  const { t } = useTranslation();
  const { flag, flagUpdatedAt } = booking.beach;
  const updated = useClockValue((now) => momentText(t, flagUpdatedAt, now));
  const window = checkInWindow(booking);
  const opens = useClockValue((now) => momentText(t, window.opensAt, now));
  const timing = WINDOWS[useClockValue((now) => windowRefusal(booking, now)?.code ?? 'now')];

  return (
    <Card>
      <ConditionRow
        standing={flag === 'green' ? 'met' : 'unmet'}
        icon={flagLooks[flag].icon}
        title={t(`flags.${flag}`)}
        detail={t('weather.updated', { moment: updated })}
      />
      <ConditionRow
        standing={timing.standing}
        icon="clock-outline"
        title={t(timing.title)}
        detail={t(timing.detail, { ...window, opens })}
      />
      <DistanceCondition locker={booking.locker} />
    </Card>
  );
}

function DistanceCondition({ locker }) {
  const { t } = useTranslation();
  const distanceM = useDistanceTo(locker);
  const isNear = distanceM !== null && distanceM <= OPENING_RADIUS_M;

  return (
    <ConditionRow
      standing={isNear ? 'met' : 'open'}
      icon="map-marker-outline"
      title={t(isNear ? 'booking.atLocker' : 'booking.comeNear', { radiusM: OPENING_RADIUS_M })}
      detail={distanceM === null ? t('booking.checkedOnOpening') : t('common.away', { distanceM })}
    />
  );
}

const STANDINGS = {
  met: { tone: 'success', mark: 'check-circle' },
  open: { tone: 'neutral', mark: 'circle-outline' },
  unmet: { tone: 'danger', mark: 'close-circle' },
};

function ConditionRow({ standing, icon, title, detail }) {
  const { t } = useTranslation();
  const { tone, mark } = STANDINGS[standing];
  return (
    <ListItem
      aria-label={`${title}. ${detail}. ${t(`booking.standing.${standing}`)}`}
      icon={icon}
      tone={tone}
      title={title}
      detail={detail}
      end={<Icon name={mark} size={24} color={tones[tone].text} />}
    />
  );
}
