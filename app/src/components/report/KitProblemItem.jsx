import { KIT_ITEMS } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../ui/ListItem';

/** Leads to the one form for what is missing or damaged, and shows what has been reported. */
export function KitProblemItem({ booking, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reported = KIT_ITEMS.filter((item) => booking.reportedItems.includes(item));
  const items = reported.map((item) => t(`kit.${item}.name`)).join(', ');

  return (
    <ListItem
      icon="alert-circle-outline"
      tone="warning"
      title={t('kitProblem.title')}
      detail={items && t('kitProblem.reported', { items })}
      onPress={onPress ?? (() => navigation.navigate('KitProblem', { bookingId: booking.id }))}
    />
  );
}
