import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';

export function ResolveButton({ thread: { id, messageCount, status, isUnavailable } }) {
  const { messaging } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const resolve = useAction(async () => {
    await messaging.closeThread(id);
    setIsConfirming(false);
  });
  if (!messageCount || status === 'closed' || isUnavailable) return null;
  return (
    <>
      <Button label="Resolve" variant="quiet" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Is this resolved?"
          message="The conversation stays here to read, and a new message opens it again."
          confirmLabel="Yes, it is resolved"
          cancelLabel="Not yet"
          action={resolve}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
