import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHelpStatus } from '../../hooks/useHelpStatus';
import { useServices } from '../../stores/services';
import { CallOperatorButton } from '../bookings/ContactButtons';
import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { PositionItem } from './PositionItem';

const STATUS_LOOKS = {
  unsent: { tone: 'danger', icon: 'cloud-off-outline' },
  sent: { tone: 'warning', icon: 'progress-clock' },
  seen: { tone: 'info', icon: 'eye-check-outline' },
  ending: { tone: 'neutral', icon: 'cloud-off-outline' },
};

export function HelpSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const { help } = useServices().tracker;
  const status = useHelpStatus(booking);
  const hasAsked = status !== null && status !== 'ending';

  const footer = (
    <>
      <EmergencyCallButton booking={booking} />
      <Row noWrap>
        <CallOperatorButton grow beach={booking.beach} />
        <Button
          grow
          variant="outline"
          label={t(hasAsked ? 'help.safeNow' : 'help.cannotGetBack')}
          onPress={hasAsked ? help.saySafe : help.ask}
        />
      </Row>
    </>
  );

  return (
    <Sheet title={t('help.title')} footer={footer} onClose={onClose}>
      <HelpStatusNotice booking={booking} />
      <ListItem icon="lifebuoy" title={t('help.stay')} detail={t('help.stayDetail')} />
      <ListItem icon="hand-wave-outline" title={t('help.wave')} detail={t('help.waveDetail')} />
      <PositionItem booking={booking} />
    </Sheet>
  );
}

/** Says only what is known, and never that rescue is coming. */
export function HelpStatusNotice({ booking }) {
  const { t } = useTranslation();
  const status = useHelpStatus(booking);
  const title = status && t(`help.status.${status}`, { ...booking.help });
  useAnnouncement(title);
  if (!status) return null;

  const body = status !== 'ending' && t('help.notRescue', { number: booking.beach.emergencyPhone });
  return <Notice {...STATUS_LOOKS[status]} title={title} body={body} />;
}

/** Whoever calls the emergency number needs the operator too. */
export function EmergencyCallButton({ booking, ...button }) {
  const { device, tracker } = useServices();
  const number = booking.beach.emergencyPhone;

  function call() {
    tracker.help.ask();
    device.system.call(number);
  }

  return <CallButton variant="danger" number={number} onPress={call} {...button} />;
}
