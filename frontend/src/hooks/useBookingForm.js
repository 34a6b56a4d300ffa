import { findNoteError } from '@ascentile/rules/bookings';
import { normalizeText } from '@ascentile/rules/text';
import { useState } from 'react';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';

/** Books the selected slot. After `confirm` succeeds, `booking` is the new booking. */
export function useBookingForm({ slot, note, setNote, accessAction, movedBookingId, directory }) {
  const { tutoring } = useAccount();
  const [booking, setBooking] = useState(null);
  const noteError = findNoteError(normalizeText(note));

  const confirm = useGatedAction(accessAction, async () => {
    const input = { slotId: slot.id, note };
    try {
      const reply = movedBookingId
        ? await tutoring.rescheduleBooking(movedBookingId, input)
        : await tutoring.bookSlot(input);
      setBooking(reply.booking);
      setNote(null);
    } finally {
      directory.refetch();
    }
    await tutoring.offerReminders();
  });

  return { note, setNote, noteError, booking, confirm };
}
