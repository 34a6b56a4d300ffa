import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';

function CancelSheet({ booking, onClose }) {
  const { tutoring } = useAccount();
  const cancel = useAction(() => tutoring.cancelBooking(booking.id));
  const refundText = booking.isTrialSession ? ' It will not count as your trial session.' : '';
  return (
    <ConfirmSheet
      title="Cancel this session?"
      message={`You can cancel until 12 hours before the start. We will tell ${booking.tutorName} and free the time.${refundText}`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep it"
      destructive
      action={cancel}
      onClose={onClose}
    />
  );
}

/** Reschedule and cancel, for a booking that is at least 12 hours away. */
export function ChangeButtons({ booking }) {
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <>
      <Button
        label="Reschedule"
        variant="outline"
        onPress={() =>
          navigation.navigate('Reschedule', { bookingId: booking.id, kind: booking.kind })
        }
      />
      <Button label="Cancel session" variant="quietDanger" onPress={() => setIsCancelling(true)} />
      {isCancelling && <CancelSheet booking={booking} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
