import { refusalText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { tones } from '../../theme';
import { Typography } from './Typography';

/** The error's message is a refusal code, as in every input schema. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  const text = error && refusalText(t, { code: error.message });
  useAnnouncement(text);

  return text ? (
    <Typography role="alert" variant="small" color={tones.danger.text}>
      {text}
    </Typography>
  ) : null;
}
