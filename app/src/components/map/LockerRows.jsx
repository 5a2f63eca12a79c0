import { useTranslation } from 'react-i18next';

import { FactRow } from '../FactRow';
import { AVAILABILITY_LOOKS, offerText } from './availability';

export function LockerRows({ lockers, onChoose }) {
  const { t } = useTranslation();
  return lockers.map((locker) => (
    <FactRow
      key={locker.id}
      {...AVAILABILITY_LOOKS[locker.availability]}
      title={locker.name}
      detail={offerText(t, locker)}
      onPress={() => onChoose(locker)}
    />
  ));
}
