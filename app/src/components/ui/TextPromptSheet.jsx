import { z } from 'zod';

import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ConfirmSheet } from './ConfirmSheet';
import { Field } from './Field';

/** A ConfirmSheet that hands one text, held to `schema`, to its `action`. */
export function TextPromptSheet({ fieldLabel, schema, action, ...sheet }) {
  const form = useSchemaForm(z.object({ text: schema }), { text: '' });
  return (
    <ConfirmSheet
      {...sheet}
      action={action}
      onConfirm={form.handleSubmit(({ text }) => action.mutate(text))}>
      <Field control={form.control} name="text" label={fieldLabel} />
    </ConfirmSheet>
  );
}
