import { useTranslation } from 'react-i18next';

import { CallButton } from '../ui/CallButton';
import { Sheet } from '../ui/Sheet';
import { WayBack } from './WayBack';

export function HelpSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <CallButton variant="danger" number={booking.beach.emergencyPhone} />
      <CallButton number={booking.beach.operatorPhone} label={t('help.callUs')} />
    </>
  );
  return (
    <Sheet title={t('help.title')} footer={footer} onClose={onClose}>
      <WayBack locker={booking.locker} />
    </Sheet>
  );
}
