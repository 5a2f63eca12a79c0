import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../queries/session';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const remove = useDeleteAccount();
  return (
    <ConfirmSheet
      title={t('deletion.sure')}
      body={t('deletion.sureDetail')}
      label={t('deletion.confirm')}
      variant="danger"
      action={remove}
      onClose={onClose}
    />
  );
}
