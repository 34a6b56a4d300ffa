import { Button } from './Button.js';
import { ErrorNotice } from './ErrorNotice.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

/** Asks before `action`, which comes from useAction. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  action,
  onClose,
  children,
}) {
  const footer = (
    <>
      <ErrorNotice error={action.error} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={action.run}
        busy={action.isBusy}
      />
      <Button label={cancelLabel} variant="quiet" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
