import { useState } from 'react';
import { useStoredAgenda } from './useAgenda.js';
import { useGatedAction } from './useGatedAction.js';
import { useServerQuery } from './useQueries.js';

/**
 * Holds the open slots and the one that is being confirmed. With `movedBookingId`, confirming
 * reschedules that booking.
 */
export function useSlotSelection(kind, movedBookingId) {
  const directory = useServerQuery(['tutorDirectory'], (api) => api.tutoring.getDirectory());
  const [selection, setSelection] = useState(null);
  // Held here so that the note survives a change of slot. Null until the learner types.
  const [typedNote, setNote] = useState(null);
  const movedBooking = useStoredAgenda().data?.bookings.find(({ id }) => id === movedBookingId);
  // Rescheduling reuses the allowance that the moved booking holds.
  const accessAction = movedBookingId ? 'study' : kind;
  const selectSlot = useGatedAction(accessAction, (tutor, slot) => setSelection({ tutor, slot }));
  return {
    directory,
    movedBooking,
    selectSlot: selectSlot.run,
    /** The props of BookingSheet, or null while no slot is selected. */
    sheetProps: selection && {
      ...selection,
      accessAction,
      movedBookingId,
      note: typedNote ?? movedBooking?.note ?? '',
      setNote,
      directory,
      onClose: () => setSelection(null),
    },
  };
}
