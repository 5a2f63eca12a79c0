import { useTranslation } from 'react-i18next';

import { ListItem } from '../ui/ListItem';
import { AVAILABILITY_LOOKS, offerText } from './availability';

export function LockerRows({ lockers, onChoose }) {
  const { t } = useTranslation();
  return lockers.map((locker) => (
    <ListItem
      key={locker.id}
      {...AVAILABILITY_LOOKS[locker.availability]}
      title={locker.name}
      detail={offerText(t, locker)}
      onPress={() => onChoose(locker)}
    />
  ));
}
