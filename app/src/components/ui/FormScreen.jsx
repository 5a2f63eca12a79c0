import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Screen } from './Screen';

/** A screen that hands its `form` to the mutation `save`, and goes back when it is done. */
export function FormScreen({
  title,
  label,
  form,
  save,
  onSubmit = save.mutate,
  onDiscard,
  isDone,
  children,
}) {
  const { t } = useTranslation();
  useDiscardGuard({ control: form.control, isSaved: isDone ?? save.isSuccess, onDiscard });

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={label ?? t('common.save')}
        busy={save.isPending}
        onPress={form.handleSubmit((values) => onSubmit(values))}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
