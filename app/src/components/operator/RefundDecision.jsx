import { useTranslation } from 'react-i18next';

import { useDecideRefund } from '../../queries/rentals';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Row } from '../ui/Row';

export function RefundDecision({ refund }) {
  const { t } = useTranslation();
  const decide = useDecideRefund(refund.id);
  return (
    <>
      <ErrorNotice error={decide.error} />
      <Row>
        <Button
          grow
          variant="outline"
          icon="check"
          label={t('rentals.approve')}
          disabled={decide.isPending}
          onPress={() => decide.mutate(true)}
        />
        <Button
          grow
          variant="outline"
          icon="close"
          label={t('rentals.turnDown')}
          disabled={decide.isPending}
          onPress={() => decide.mutate(false)}
        />
      </Row>
    </>
  );
}
