import { Notice } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useSlotSelection } from '../../../hooks/useSlotSelection.js';
import { formatDayAndTime } from '../../../utils/dates.js';
import { StackScreen } from '../../common/StackScreen.js';
import { BookingSheet } from './BookingSheet.js';
import { TutorList } from './TutorList.js';

function CurrentTimeNotice({ booking: { startsAt, tutorName } }) {
  const { clock } = useAccount();
  return (
    <Notice
      tone="brand"
      icon="calendar-outline"
      title={`${formatDayAndTime(startsAt, clock.now())} with ${tutorName}`}
      message="You keep this time until you confirm a new one."
    />
  );
}

export function RescheduleScreen({ route }) {
  const { bookingId, kind } = route.params;
  const { directory, movedBooking, selectSlot, sheetProps } = useSlotSelection(kind, bookingId);
  return (
    <StackScreen title="Choose a new time" scroll={false}>
      <TutorList
        header={movedBooking && <CurrentTimeNotice booking={movedBooking} />}
        kind={kind}
        directory={directory}
        selectSlot={selectSlot}
        movedBooking={movedBooking}
      />
      {sheetProps && <BookingSheet {...sheetProps} />}
    </StackScreen>
  );
}
