import {
  findTutorNotesError,
  getFollowUpDeadline,
  MAX_FOCUS_TOPICS,
} from '@ascentile/rules/bookings';
import { normalizeText } from '@ascentile/rules/text';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { TextField } from '../../../components/forms/TextField.js';
import { QueryView, SectionTitle, Text } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useBooking, useBrief } from '../../../hooks/useAgenda.js';
import { StackScreen } from '../../common/StackScreen.js';
import { FormScreen, LONG_TEXT_STYLE } from '../FormScreen.js';
import { FocusTopicPicker } from './FocusTopicPicker.js';

const TITLE = 'Session notes';

function FollowUpForm({ booking }) {
  const { tutoring } = useAccount();
  const brief = useBrief(booking.id);
  const [changes, setChanges] = useState(null);
  const { tutorNotes, focusTopicIds } = { ...booking, ...changes };
  const notesError = findTutorNotesError(normalizeText(tutorNotes));
  return (
    <FormScreen
      title={TITLE}
      saveLabel="Send to learner"
      isDirty={changes !== null}
      isValid={notesError === null}
      onSave={() => tutoring.saveFollowUp(booking.id, { tutorNotes, focusTopicIds })}
    >
      <TextField
        label={`Notes for ${booking.learnerName}`}
        placeholder="What you covered, and what to do next"
        multiline
        inputStyle={LONG_TEXT_STYLE}
        value={tutorNotes}
        onChangeText={(value) => setChanges({ ...changes, tutorNotes: value })}
        error={notesError}
      />
      <SectionTitle title="Focus topics" />
      <Text variant="small" color="muted">
        Choose up to {MAX_FOCUS_TOPICS}. They take turns in this learner’s plans until{' '}
        {format(getFollowUpDeadline(booking), 'd MMMM')}.
      </Text>
      <QueryView query={brief}>
        {({ topics }) => (
          <FocusTopicPicker
            topics={topics}
            selectedIds={focusTopicIds}
            onChange={(value) => setChanges({ ...changes, focusTopicIds: value })}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}

export function FollowUpScreen({ route }) {
  const query = useBooking(route.params.bookingId);
  if (query.data) return <FollowUpForm booking={query.data} />;
  return (
    <StackScreen title={TITLE}>
      <QueryView query={query} />
    </StackScreen>
  );
}
