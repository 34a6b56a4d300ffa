import { groupBy, sortBy } from '@ascentile/rules/collections';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { DayStrip } from '../../../components/calendar/DayStrip.js';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { Card, Column, Touchable } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../hooks/useAccount.js';
import { useSlotDays } from '../../../hooks/useSlotDays.js';
import { DirectoryView } from './DirectoryView.js';
import { NoOpenSlots } from './NoOpenSlots.js';
import { SlotChips } from './SlotChips.js';
import { TimeZoneCaption } from './TimeZoneCaption.js';
import { TutorSummary } from './TutorSummary.js';

/**
 * `header`, a day strip, then a card for each tutor who has slots of `kind` on the selected day.
 * The tutor of `movedBooking`, the booking that is being rescheduled, comes first.
 */
export function TutorList({ header, kind, directory, selectSlot, movedBooking }) {
  const navigation = useNavigation();
  const { data } = directory;
  const isOnline = useIsOnline();
  const slots = useMemo(
    () => (data && isOnline ? data.slots.filter((slot) => slot.kind === kind) : []),
    [data, isOnline, kind],
  );
  const { daySlots, dayStripProps } = useSlotDays(slots);
  const slotsByTutor = groupBy(daySlots, ({ tutorId }) => tutorId);
  const availableTutors = data?.tutors.filter(({ id }) => slotsByTutor.has(id)) ?? [];

  const openTutor = (tutorId) =>
    navigation.navigate('TutorDetails', { tutorId, kind, movedBookingId: movedBooking?.id });
  const renderTutor = ({ item: tutor }) => (
    <Card>
      <Touchable onPress={() => openTutor(tutor.id)}>
        <TutorSummary tutor={tutor} />
      </Touchable>
      <SlotChips tutor={tutor} slots={slotsByTutor.get(tutor.id)} onSelect={selectSlot} />
    </Card>
  );
  const listHeader = (
    <Column gap="md">
      {header}
      {daySlots.length > 0 && (
        <>
          <DayStrip {...dayStripProps} />
          <TimeZoneCaption date={dayStripProps.value} />
        </>
      )}
    </Column>
  );
  const emptyState = (
    <DirectoryView directory={directory}>
      {() => <NoOpenSlots kind={kind} directory={directory} />}
    </DirectoryView>
  );
  return (
    <FlatList
      data={sortBy(availableTutors, ({ id }) => id !== movedBooking?.tutorId)}
      renderItem={renderTutor}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyState}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
