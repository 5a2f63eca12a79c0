import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { FailureNotice } from './FailureNotice';
import { Screen } from './Screen';

/** A screen that hands its `form` to the mutation `save`, and goes back when it is done. */
export function FormScreen({ title, label, form, save, isDone, children }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <FailureNotice error={save.error} />
      <Button
        label={label ?? t('common.save')}
        busy={save.isPending}
        onPress={form.handleSubmit((values) => save.mutate(values))}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      <DiscardGuard control={form.control} isSaved={isDone ?? save.isSuccess} />
    </Screen>
  );
}
