import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRental, useServices } from '../../hooks/useServices';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const isAfloat = useRental((rental) => Boolean(rental.booking));
  const signOut = useMutation({ mutationFn: session.signOut });

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      body={t('signOut.body')}
      label={t(isAfloat ? 'signOut.anyway' : 'signOut.confirm')}
      variant={isAfloat ? 'danger' : 'main'}
      action={signOut}
      onClose={onClose}>
      {isAfloat && (
        <Notice tone="red" title={t('signOut.boardOut')} body={t('signOut.boardOutWarning')} />
      )}
    </ConfirmSheet>
  );
}
