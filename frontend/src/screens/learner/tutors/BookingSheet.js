import { getEffectiveStatus } from '@ascentile/rules/access';
import { SESSION_KINDS } from '@ascentile/rules/bookings';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/forms/TextField.js';
import { Avatar } from '../../../components/ui/Avatar.js';
import {
  Button,
  Column,
  ErrorNotice,
  IconCircle,
  Notice,
  Row,
  Sheet,
  Text,
} from '../../../components/ui/index.js';
import { useAccount, useIdentity } from '../../../hooks/useAccount.js';
import { useAgendaTime } from '../../../hooks/useAgenda.js';
import { useBookingForm } from '../../../hooks/useBookingForm.js';
import { SIZE } from '../../../styles/tokens.js';
import { formatTimeRange } from '../../../utils/bookings.js';
import { formatDay } from '../../../utils/dates.js';
import { DetailLine } from './DetailLine.js';
import { SessionRules } from './SessionRules.js';

const BOOKING_LABELS = {
  title: 'Confirm your session',
  confirm: 'Book session',
  success: 'You are booked',
};
const RESCHEDULE_LABELS = {
  title: 'Confirm the new time',
  confirm: 'Move session',
  success: 'Session moved',
};

// After these errors, confirming the same slot again cannot succeed.
const SLOT_ERROR_CODES = ['slot_taken', 'already_booked', 'not_found'];

// The note comes first, so that it stays in view above the keyboard.
function BookingFields({ form, slot, hasVideo, now }) {
  const isTrial = getEffectiveStatus(useIdentity().profile, now) === 'trialing';
  return (
    <>
      <TextField
        label="Note for your tutor (optional)"
        placeholder="What would you like to cover?"
        multiline
        inputStyle={styles.note}
        value={form.note}
        onChangeText={form.setNote}
        error={form.noteError}
      />
      {!hasVideo && (
        <Notice
          title="Video is not set up"
          message="Until it is, this session cannot take place. It would not count as missed or use up a trial session."
        />
      )}
      <SessionRules session={slot} now={now}>
        {isTrial && <DetailLine icon="gift-outline" text="This is your trial session." />}
      </SessionRules>
    </>
  );
}

function ConfirmActions({ form: { confirm, noteError }, label, onClose }) {
  return (
    <>
      <ErrorNotice error={confirm.error} />
      {SLOT_ERROR_CODES.includes(confirm.error?.code) ? (
        <Button label="Choose another time" onPress={onClose} />
      ) : (
        <Button
          label={label}
          onPress={confirm.run}
          busy={confirm.isBusy}
          disabled={noteError !== null}
        />
      )}
    </>
  );
}

export function BookingSheet(props) {
  const { tutor, slot, movedBookingId, directory, onClose } = props;
  const navigation = useNavigation();
  const { videoCall } = useAccount().adapters;
  const now = useAgendaTime();
  const form = useBookingForm(props);
  const labels = movedBookingId ? RESCHEDULE_LABELS : BOOKING_LABELS;

  function openSession() {
    onClose();
    // After rescheduling, `pop` returns to the Session screen that started it.
    navigation.navigate('Session', { bookingId: form.booking.id }, { pop: true });
  }

  const dismiss = form.booking && movedBookingId ? openSession : onClose;
  const footer = form.booking ? (
    <>
      <Button label="Done" onPress={dismiss} />
      {!movedBookingId && <Button label="View session" variant="quiet" onPress={openSession} />}
    </>
  ) : (
    <ConfirmActions form={form} label={labels.confirm} onClose={onClose} />
  );
  return (
    <Sheet title={form.booking ? labels.success : labels.title} onClose={dismiss} footer={footer}>
      <Row gap="md">
        {form.booking ? (
          <IconCircle icon="checkmark" tone="right" size={48} />
        ) : (
          <Avatar name={tutor.displayName} size={48} />
        )}
        <Column fill>
          <Text weight="semibold">
            {formatDay(slot.startsAt, now)}, {formatTimeRange(slot)}
          </Text>
          <Text variant="small" color="muted">
            {SESSION_KINDS[slot.kind].name} · {tutor.displayName}
          </Text>
        </Column>
      </Row>
      {form.booking ? (
        <SessionRules session={slot} now={now}>
          <DetailLine
            icon="mail-outline"
            text="We are e-mailing you the details and a calendar file."
          />
        </SessionRules>
      ) : (
        <BookingFields
          form={form}
          slot={slot}
          hasVideo={directory.data.hasVideo && videoCall !== null}
          now={now}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { maxHeight: 2 * SIZE.button } });
