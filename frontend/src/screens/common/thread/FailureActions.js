import { useState } from 'react';
import { Button, ConfirmSheet, ErrorNotice, Row } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useGatedAction } from '../../../hooks/useGatedAction.js';

export function FailureActions({ clientId }) {
  const { messaging } = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  const retry = useGatedAction('study', () => messaging.retryMessage(clientId));
  const remove = useAction(() => messaging.deleteMessage(clientId));
  return (
    <>
      <ErrorNotice error={retry.error} />
      <Row>
        <Button label="Delete" variant="quietDanger" onPress={() => setIsDeleting(true)} />
        <Button label="Retry" icon="refresh" variant="outline" onPress={retry.run} />
      </Row>
      {isDeleting && (
        <ConfirmSheet
          title="Delete this message?"
          message="It has not been sent. Any messages waiting behind it will go next."
          confirmLabel="Delete message"
          cancelLabel="Keep it"
          destructive
          action={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
