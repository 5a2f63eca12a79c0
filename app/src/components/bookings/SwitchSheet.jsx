import { useTranslation } from 'react-i18next';

import { useSwitchLocker } from '../../queries/bookings';
import { useServices } from '../../stores/services';
import { joinWithDots, slotText } from '../../utils/texts';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListItem } from '../ui/ListItem';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

export function SwitchSheet({ booking, lockers, onClose }) {
  const { t } = useTranslation();
  const { uiStore, clock } = useServices();
  const move = useSwitchLocker(booking.id, {
    onSuccess({ locker }) {
      onClose();
      uiStore.showToast(t('switch.done', { locker: locker.name }));
    },
  });

  return (
    <Sheet title={t('switch.title')} onClose={onClose}>
      <Typography>{t(lockers.length > 0 ? 'switch.lead' : 'switch.none')}</Typography>
      {lockers.map((locker) => (
        <ListItem
          key={locker.id}
          icon="locker"
          title={locker.name}
          detail={joinWithDots(t('common.away', locker), slotText(t, locker, clock.now()))}
          disabled={move.isPending}
          onPress={() => move.mutate(locker.id)}
        />
      ))}
      <ErrorNotice error={move.error} />
    </Sheet>
  );
}
