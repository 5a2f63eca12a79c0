import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { failureText } from '../utils/texts';
import { Notice } from './Notice';

/** Shows and speaks why a call failed. Without an error it is nothing. */
export function FailureNotice({ error }) {
  const { t } = useTranslation();
  const message = error && failureText(t, error);
  useAnnouncement(message);
  return message ? <Notice tone="red" icon="alert-circle-outline" body={message} /> : null;
}
