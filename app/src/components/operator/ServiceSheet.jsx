import { lockerText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocker, useSetOutOfService } from '../../queries/fleet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { RowShapes } from '../ui/Placeholder';
import { QueryStatus } from '../ui/QueryStatus';
import { OpenRentalRows } from './OpenRentalRows';

export function ServiceSheet({ locker, onClose }) {
  const { t } = useTranslation();
  // Fixed on opening, so that another operator's change cannot turn the button round.
  const [outOfService] = useState(!locker.withdrawn);
  const details = useLocker(locker.id);
  const save = useSetOutOfService(locker.id, { onSuccess: onClose });

  const change = outOfService ? 'withdraw' : 'reinstate';
  return (
    <ConfirmSheet
      title={lockerText(locker)}
      body={t(`lockers.${change}.detail`)}
      label={t(`lockers.${change}.action`)}
      variant={outOfService ? 'danger' : 'main'}
      action={save}
      onConfirm={() => save.mutate(outOfService)}
      onClose={onClose}>
      {details.data ? (
        <OpenRentalRows rentals={details.data.rentals} />
      ) : (
        <QueryStatus query={details} shapes={<RowShapes count={1} hasIcons />} />
      )}
    </ConfirmSheet>
  );
}
