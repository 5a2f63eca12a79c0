import { Button } from './Button';
import { Typography } from './Typography';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

/** Asks before running `action`, a mutation, and shows its progress and its failure. */
export function ConfirmSheet({
  body,
  label,
  variant,
  disabledReason,
  action,
  onConfirm,
  children,
  ...sheet
}) {
  const footer = (
    <>
      <ErrorNotice error={action.error} />
      <Button
        label={label}
        variant={variant}
        disabledReason={disabledReason}
        busy={action.isPending}
        onPress={onConfirm ?? action.mutate}
      />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {body && <Typography>{body}</Typography>}
      {children}
    </Sheet>
  );
}
