// What a renter can do when our locker or its kit has let them down.
import { cancelGround, refundableCents, refundOnEnding, switchRefusal } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useAlternatives } from '../../queries/bookings';
import { useServices } from '../../stores/services';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/DividedList';
import { ListItem } from '../ui/ListItem';
import { CancelButton, CancelSheet } from './CancelSheet';
import { SwitchSheet } from './SwitchSheet';

/** The lockers that the renter could switch to now, nearest first. */
function useSwitchChoices(booking) {
  const maySwitch = useClockValue((now) => !switchRefusal(booking, now));
  const query = useAlternatives(booking, { enabled: maySwitch });
  return { lockers: (maySwitch && query.data?.lockers) || [], isLoading: query.isLoading };
}

/** The main button: another locker, or else a refund. */
export function WayOutButton({ booking, disabledReason }) {
  const { t } = useTranslation();
  const { lockers, isLoading } = useSwitchChoices(booking);
  const [isChoosing, setIsChoosing] = useState(false);

  if (isLoading) return <Button busy label={t('switch.looking')} />;
  if (lockers.length === 0) {
    return <CancelButton booking={booking} disabledReason={disabledReason} />;
  }
  return (
    <>
      <Button
        icon="swap-horizontal"
        label={t('switch.useInstead', lockers[0])}
        disabledReason={disabledReason}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <SwitchSheet booking={booking} lockers={lockers} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}

/** Lists each way that is open. `withoutMainWay` leaves out whichever one WayOutButton offers. */
export function WaysOutCard({ booking, withoutMainWay, withoutCancel, children }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { lockers } = useSwitchChoices(booking);
  const refund = useClockValue((now) => {
    const reason = cancelGround(booking, now);
    return reason && refundOnEnding({ booking, reason, now });
  });
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const [nearest] = lockers;
  const showsCancel = refund && !withoutCancel && (nearest || !withoutMainWay);
  const amount = { amountCents: refundableCents(booking), currency: booking.currency };

  return (
    <Card>
      <DividedList>
        {nearest && !withoutMainWay && (
          <ListItem
            icon="swap-horizontal"
            title={t('switch.useInstead', nearest)}
            detail={t('switch.nearest', nearest)}
            onPress={() => setSheet('switch')}
          />
        )}
        {showsCancel && (
          <ListItem
            icon="cash-refund"
            title={t('cancel.offer')}
            detail={t(`cancel.${refund}`, { amount })}
            onPress={() => setSheet('cancel')}
          />
        )}
        {children}
        <ListItem
          icon="phone"
          title={t('help.callUs')}
          onPress={() => device.system.call(booking.beach.operatorPhone)}
        />
      </DividedList>
      {sheet === 'switch' && (
        <SwitchSheet booking={booking} lockers={lockers} onClose={closeSheet} />
      )}
      {sheet === 'cancel' && <CancelSheet booking={booking} onClose={closeSheet} />}
    </Card>
  );
}
