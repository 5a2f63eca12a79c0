import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { errorText } from '../../utils/texts';
import { Notice } from './Notice';

/** Shows and speaks why a call failed. Without an error it is nothing. */
export function ErrorNotice({ error }) {
  const { t } = useTranslation();
  const message = error && errorText(t, error);
  useAnnouncement(message);
  return message ? <Notice tone="danger" icon="alert-circle-outline" body={message} /> : null;
}
