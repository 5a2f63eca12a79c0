import { lockerText } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOperatorAction, useOperatorRecord } from '../../hooks/useOperator';
import { ConfirmSheet } from '../ConfirmSheet';
import { NotLoaded } from '../NotLoaded';
import { OpenRentalRows } from './OpenRentalRows';

export function ServiceSheet({ locker, onClose }) {
  const { t } = useTranslation();
  // Fixed on opening, so that another operator's change cannot turn the button round.
  const [outOfService] = useState(!locker.withdrawn);
  const details = useOperatorRecord('locker', locker.id);
  const save = useOperatorAction(
    (operator) => operator.setService(locker.id, outOfService),
    onClose,
  );

  const change = outOfService ? 'withdraw' : 'reinstate';
  return (
    <ConfirmSheet
      title={lockerText(locker)}
      body={t(`lockers.${change}.detail`)}
      label={t(`lockers.${change}.action`)}
      variant={outOfService ? 'danger' : 'main'}
      action={save}
      onClose={onClose}>
      {details.data ? (
        <OpenRentalRows rentals={details.data.rentals} />
      ) : (
        <NotLoaded query={details} />
      )}
    </ConfirmSheet>
  );
}
