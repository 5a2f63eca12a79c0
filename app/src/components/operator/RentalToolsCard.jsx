import { coordinatesText, reasonInput, refundableCents } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import {
  useCancelRental,
  useCloseRental,
  useOpenForReturn,
  useSetBlocked,
} from '../../queries/rentals';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { DividedList } from '../ui/DividedList';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { Typography } from '../ui/Typography';
import { CallRenterButton } from './CallRenterButton';
import { renterName, whereaboutsText } from './rentalTexts';

/** What an operator can do to a booking, each behind a confirmation. */
export function RentalToolsCard({ rental }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const props = { rental, onClose: () => setSheet(null) };
  const isActive = rental.state === 'active';

  return (
    <Card>
      <DividedList>
        {isActive && (
          <ListItem
            icon="lock-open-variant-outline"
            title={t('rentals.openForReturn')}
            onPress={() => setSheet('open')}
          />
        )}
        {isActive && (
          <ListItem
            icon="flag-checkered"
            title={t('rentals.close')}
            onPress={() => setSheet('close')}
          />
        )}
        {rental.state === 'reserved' && (
          <ListItem
            icon="cash-refund"
            title={t('rentals.cancel')}
            onPress={() => setSheet('cancel')}
          />
        )}
        <ListItem
          icon="account-cancel-outline"
          tone="danger"
          title={t(rental.renter.blocked ? 'rentals.unblock.title' : 'rentals.block.title')}
          onPress={() => setSheet('block')}
        />
      </DividedList>
      {sheet === 'open' && <OpenForReturnSheet {...props} />}
      {sheet === 'close' && <CloseRentalSheet {...props} />}
      {sheet === 'cancel' && <CancelRentalSheet {...props} />}
      {sheet === 'block' && <BlockSheet {...props} />}
    </Card>
  );
}

function OpenForReturnSheet({ rental, onClose }) {
  const { t } = useTranslation();
  const open = useOpenForReturn(rental.id, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('rentals.openForReturn')}
      body={t('rentals.openForReturnDetail')}
      label={t('lockers.openConfirm')}
      action={open}
      onClose={onClose}
    />
  );
}

function CloseRentalSheet({ rental, onClose }) {
  const { t } = useTranslation();
  const [kitIsBack, setKitIsBack] = useState(null);
  const close = useCloseRental(rental.id, { onSuccess: onClose });
  const whereabouts = useClockValue((now) => whereaboutsText(t, rental, now));

  return (
    <ConfirmSheet
      title={t('rentals.isKitBack')}
      label={t('rentals.closeConfirm')}
      variant="danger"
      disabledReason={kitIsBack === null && t('rentals.chooseFirst')}
      action={close}
      onConfirm={() => close.mutate(kitIsBack)}
      onClose={onClose}>
      <ListItem
        icon="crosshairs-gps"
        title={whereabouts}
        detail={rental.lastPosition && coordinatesText(rental.lastPosition)}
        action={<CallRenterButton renter={rental.renter} />}
      />
      <Notice body={t('rentals.closeDetail')} />
      <Row>
        <Chip
          label={t('rentals.kitBack')}
          selected={kitIsBack === true}
          onPress={() => setKitIsBack(true)}
        />
        <Chip
          label={t('rentals.kitNotBack')}
          selected={kitIsBack === false}
          onPress={() => setKitIsBack(false)}
        />
      </Row>
      {kitIsBack === false && (
        <Typography variant="small">{t('rentals.kitNotBackDetail')}</Typography>
      )}
    </ConfirmSheet>
  );
}

function CancelRentalSheet({ rental, onClose }) {
  const { t } = useTranslation();
  const cancel = useCancelRental(rental.id, { onSuccess: onClose });
  const amount = { amountCents: refundableCents(rental), currency: rental.currency };
  return (
    <TextPromptSheet
      title={t('rentals.cancel')}
      body={t('rentals.cancelDetail', { amount })}
      fieldLabel={t('closure.reason')}
      schema={reasonInput}
      label={t('cancel.confirm')}
      variant="danger"
      action={cancel}
      onClose={onClose}
    />
  );
}

function BlockSheet({ rental, onClose }) {
  const { t } = useTranslation();
  // Fixed on opening, so that another operator's change cannot turn the button round.
  const [blocked] = useState(!rental.renter.blocked);
  const save = useSetBlocked(rental.id, { onSuccess: onClose });
  const change = blocked ? 'block' : 'unblock';
  return (
    <ConfirmSheet
      title={renterName(t, rental.renter)}
      body={t(`rentals.${change}.detail`)}
      label={t(`rentals.${change}.action`)}
      action={save}
      onConfirm={() => save.mutate(blocked)}
      onClose={onClose}
    />
  );
}
