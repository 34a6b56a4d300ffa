import { useMemo } from 'react';
import { DayStrip } from '../../../components/calendar/DayStrip.js';
import { Button, Card, SectionTitle, Text } from '../../../components/ui/index.js';
import { useAccount, useIsOnline } from '../../../hooks/useAccount.js';
import { useSlotDays } from '../../../hooks/useSlotDays.js';
import { useSlotSelection } from '../../../hooks/useSlotSelection.js';
import { formatKind } from '../../../utils/bookings.js';
import { formatDayAndTime } from '../../../utils/dates.js';
import { StackScreen } from '../../common/StackScreen.js';
import { BookingSheet } from './BookingSheet.js';
import { DirectoryView } from './DirectoryView.js';
import { NoOpenSlots } from './NoOpenSlots.js';
import { SlotChips } from './SlotChips.js';
import { TimeZoneCaption } from './TimeZoneCaption.js';
import { TutorSummary } from './TutorSummary.js';

export function TutorDetailsScreen({ route }) {
  const { tutorId, kind, movedBookingId } = route.params;
  const { clock } = useAccount();
  const isOnline = useIsOnline();
  const { directory, selectSlot, sheetProps } = useSlotSelection(kind, movedBookingId);
  const { data } = directory;
  const tutor = data?.tutors.find(({ id }) => id === tutorId);
  const slots = useMemo(
    () => data?.slots.filter((slot) => slot.tutorId === tutorId && slot.kind === kind) ?? [],
    [data, tutorId, kind],
  );
  const { daySlots, dayStripProps } = useSlotDays(slots);
  const [firstSlot] = daySlots;

  const verb = movedBookingId ? 'Move to' : 'Book';
  const footer = isOnline && firstSlot && (
    <Button
      label={`${verb} ${formatDayAndTime(firstSlot.startsAt, clock.now())}`}
      onPress={() => selectSlot(tutor, firstSlot)}
    />
  );
  const renderTutor = () => (
    <>
      <Card>
        <TutorSummary tutor={tutor} />
        {tutor.bio !== '' && <Text>{tutor.bio}</Text>}
      </Card>
      <SectionTitle title={formatKind(kind)} />
      <DayStrip {...dayStripProps} />
      <TimeZoneCaption date={dayStripProps.value} />
      <SlotChips tutor={tutor} slots={daySlots} onSelect={selectSlot} />
    </>
  );
  return (
    <StackScreen title="Tutor" footer={footer}>
      <DirectoryView directory={directory}>
        {() => (firstSlot ? renderTutor() : <NoOpenSlots kind={kind} directory={directory} />)}
      </DirectoryView>
      {sheetProps && <BookingSheet {...sheetProps} />}
    </StackScreen>
  );
}
