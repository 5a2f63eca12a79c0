import { isLockerAtFault } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { Button } from '../ui/Button';
import { SwitchSheet } from './SwitchSheet';

/** There only while the renter may switch lockers. */
export function SwitchButton({ booking }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const maySwitch = useClockValue((now) => isLockerAtFault(booking, now));
  if (!maySwitch) return null;

  return (
    <>
      <Button
        variant="outline"
        icon="swap-horizontal"
        label={t('switch.title')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <SwitchSheet booking={booking} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
