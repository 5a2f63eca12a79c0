import { characterCount, MAX_REPORT_LENGTH } from '@paddlehatch/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../ui/Field';

export function ReportTextField({ control }) {
  const { t } = useTranslation();
  const text = useWatch({ control, name: 'text' });
  return (
    <Field
      control={control}
      name="text"
      label={t('report.text')}
      note={`${characterCount(text)} / ${MAX_REPORT_LENGTH}`}
      multiline
    />
  );
}
