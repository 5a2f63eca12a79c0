import { useTranslation } from 'react-i18next';

import { useAcknowledgeAlert, useDismissAlert } from '../../queries/alerts';
import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Row } from '../ui/Row';
import { urgentAlertOf } from './rentalTexts';

/** What is pinned under a rental: the two calls, and the answer to an urgent alert. */
export function RentalActions({ rental }) {
  const { t } = useTranslation();
  const { renter, beach } = rental;
  const alert = urgentAlertOf(rental);
  const acknowledge = useAcknowledgeAlert(alert?.id);
  const dismiss = useDismissAlert(alert?.id);
  const isNew = rental.alerts.some(({ urgent, acknowledgedAt }) => urgent && !acknowledgedAt);

  return (
    <>
      <ErrorNotice error={acknowledge.error ?? dismiss.error} />
      <Row noWrap>
        {isNew && (
          <Button
            grow
            variant="outline"
            icon="check"
            label={t('operator.onIt')}
            busy={acknowledge.isPending}
            onPress={acknowledge.mutate}
          />
        )}
        {alert && !isNew && (
          <Button
            grow
            variant="outline"
            label={t('operator.dismiss')}
            busy={dismiss.isPending}
            onPress={dismiss.mutate}
          />
        )}
        <CallButton grow number={beach.emergencyPhone} />
      </Row>
      {renter.phone && (
        <CallButton
          variant={alert ? 'danger' : 'main'}
          number={renter.phone}
          label={t('rentals.call', renter)}
        />
      )}
    </>
  );
}
