import { Notice } from '../../../components/ui/index.js';
import { useSlotSelection } from '../../../hooks/useSlotSelection.js';
import { StackScreen } from '../../common/StackScreen.js';
import { BookingSheet } from './BookingSheet.js';
import { TutorList } from './TutorList.js';

export function RescheduleScreen({ route }) {
  const { bookingId, kind } = route.params;
  const { directory, selectSlot, sheetProps } = useSlotSelection(kind, bookingId);
  return (
    <StackScreen title="Choose a new time" scroll={false}>
      <TutorList
        header={
          <Notice tone="brand" message="You keep your current time until you confirm a new one." />
        }
        kind={kind}
        directory={directory}
        selectSlot={selectSlot}
        movedBookingId={bookingId}
      />
      {sheetProps && <BookingSheet {...sheetProps} />}
    </StackScreen>
  );
}
