import { findCancelReasonError } from '@ascentile/rules/bookings';
import { normalizeText } from '@ascentile/rules/text';
import { useState } from 'react';
import { TextField } from '../../../components/forms/TextField.js';
import { Button, ConfirmSheet } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';

export function CancelButton({ booking }) {
  const { tutoring } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const reasonError = findCancelReasonError(normalizeText(reason));

  const cancel = useAction(async () => {
    setWasSubmitted(true);
    if (!reasonError) await tutoring.cancelBooking(booking.id, reason);
  });

  return (
    <>
      <Button label="Cancel session" variant="quietDanger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Cancel this session?"
          message={`We will send ${booking.learnerName} your reason. The time can be booked again unless you change your hours.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep it"
          destructive
          action={cancel}
          onClose={() => setIsConfirming(false)}
        >
          <TextField
            label="Reason"
            value={reason}
            onChangeText={setReason}
            error={wasSubmitted ? reasonError : null}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
