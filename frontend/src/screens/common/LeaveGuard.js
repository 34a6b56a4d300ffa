import { ConfirmSheet } from '../../components/ui/index.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';

/** Closes a form's screen once it `isSaved`, and asks before one that `isDirty` is left. */
export function LeaveGuard({ isDirty, isSaved }) {
  const { isLeaving, discard, keepEditing } = useLeaveGuard({ isDirty, isSaved });
  if (!isLeaving) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      action={discard}
      onClose={keepEditing}
    />
  );
}
