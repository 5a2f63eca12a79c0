import { isLockerAtFault } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { Button } from '../Button';
import { SwitchSheet } from './SwitchSheet';

/** There only while the renter may switch lockers. */
export function SwitchButton({ booking }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const maySwitch = useTimed((now) => isLockerAtFault(booking, now));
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
