import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendReport } from '../queries/reports';
import { useServices } from '../stores/services';
import { useRequestId } from './useRequestId';
import { useSchemaForm } from './useSchemaForm';

/**
 * The form of a report, whose draft and request id outlive the app. Returns the props for a
 * FormScreen. `toReport` turns the form's values into the report's own fields.
 */
export function useReportForm({ name, bookingId, reportId, schema, defaultValues, toReport }) {
  const { t } = useTranslation();
  const { drafts, uiStore } = useServices();
  const draftName = `${name} ${bookingId}`;
  const [draft] = useState(() => drafts.read(draftName));
  const [requestId] = useRequestId(reportId ?? draft?.requestId);
  const form = useSchemaForm(schema, draft?.values ?? defaultValues);

  useEffect(() => {
    const callback = ({ values }) => drafts.keep(draftName, { requestId, values });
    return form.subscribe({ formState: { values: true }, callback });
  }, [form, drafts, draftName, requestId]);

  const onDiscard = () => drafts.remove(draftName);
  const save = useSendReport({
    onSuccess() {
      onDiscard();
      uiStore.showToast(t('report.sent'));
    },
  });

  function onSubmit({ photo, ...values }) {
    drafts.keep(draftName, { requestId, values: form.getValues() });
    save.mutate({ ...toReport(values), requestId, bookingId, photo: photo?.base64 });
  }

  return { form, save, onSubmit, onDiscard, label: t('report.send') };
}
