import { useState } from 'react';

import { useRequestId } from './useRequestId';

/**
 * What a form that adds or edits a record sends along: a `requestId`, so that it is added once, or
 * the `version` that was edited. When another operator got there first, `onError` brings their
 * changes into the fields that were left alone.
 */
export function useEditGuard({ form, record, query, toFormValues }) {
  const [requestId] = useRequestId();
  const [version, setVersion] = useState(record?.version);

  async function onError({ code }) {
    if (code !== 'edited_meanwhile') return;
    const { data: current } = await query.refetch();
    if (!current) return;
    for (const [name, value] of Object.entries(toFormValues(current))) {
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue: value });
    }
    setVersion(current.version);
  }

  return { fields: record ? { version } : { requestId }, onError };
}
