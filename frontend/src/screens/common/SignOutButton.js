import { ConfirmSheet } from '../../components/ui/index.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { formatCount } from '../../utils/format.js';
import { ActionButton } from './ActionButton.js';

function describeUnsent({ unsentCount, unsentAnswerCount, unsentMessageCount }) {
  const parts = [
    unsentAnswerCount > 0 && formatCount(unsentAnswerCount, 'answer'),
    unsentMessageCount > 0 && formatCount(unsentMessageCount, 'message'),
  ];
  const work = parts.filter(Boolean).join(' and ') || formatCount(unsentCount, 'change');
  return `This phone holds ${work} that we could not send. If you sign out, your other devices will be without that work until you sign in here again.`;
}

export function SignOutButton({ variant = 'outline' }) {
  const { request, unsent, force, cancel } = useSignOut();
  return (
    <>
      <ActionButton label="Sign out" variant={variant} action={request} />
      {unsent && (
        <ConfirmSheet
          title="Sign out with unsent work?"
          message={describeUnsent(unsent)}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          destructive
          action={force}
          onClose={cancel}
        />
      )}
    </>
  );
}
