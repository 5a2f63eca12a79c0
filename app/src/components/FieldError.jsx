import { refusalText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { tones } from '../theme';
import { Copy } from './Copy';

/** The error's message is a refusal code, as in every input schema. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  const text = error && refusalText(t, { code: error.message });
  useAnnouncement(text);

  return text ? (
    <Copy role="alert" variant="small" color={tones.red.text}>
      {text}
    </Copy>
  ) : null;
}
