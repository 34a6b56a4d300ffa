import { findAccessDenial, getEffectiveStatus } from '@ascentile/rules/access';
import { listUpcomingBookings, SESSION_KINDS } from '@ascentile/rules/bookings';
import { MINUTE_MS } from '@ascentile/rules/time';
import { useState } from 'react';
import { SegmentedControl } from '../../../components/forms/SegmentedControl.js';
import { SectionTitle, Text } from '../../../components/ui/index.js';
import { useIdentity } from '../../../hooks/useAccount.js';
import { useAgendaTime, useStoredAgenda } from '../../../hooks/useAgenda.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSlotSelection } from '../../../hooks/useSlotSelection.js';
import { BookingCard } from '../../common/sessions/BookingCard.js';
import { TabScreen } from '../../common/TabScreen.js';
import { BookingSheet } from './BookingSheet.js';
import { TutorList } from './TutorList.js';
import { describeKind } from './tutorText.js';

function describeAllowance(profile, kind, now) {
  const denial = findAccessDenial(profile, kind, now);
  if (denial === 'trial_session_used') return 'You have used your trial session.';
  if (denial) return 'Needs a subscription.';
  return getEffectiveStatus(profile, now) === 'trialing' ? 'One is included in your trial.' : null;
}

function KindPicker({ kind, onChange }) {
  const { profile } = useIdentity();
  const now = useNow(MINUTE_MS);
  const options = Object.entries(SESSION_KINDS).map(([value, { name }]) => ({
    value,
    label: name,
    icon: findAccessDenial(profile, value, now) && 'lock-closed',
  }));
  return (
    <>
      <SegmentedControl
        label="Kind of session"
        options={options}
        value={kind}
        onChange={onChange}
      />
      <Text variant="small" color="muted">
        {describeKind(kind)} {describeAllowance(profile, kind, now)}
      </Text>
    </>
  );
}

function NextBookingCard() {
  const now = useAgendaTime();
  const [booking] = listUpcomingBookings(useStoredAgenda().data?.bookings ?? [], now);
  return booking ? <BookingCard booking={booking} now={now} /> : null;
}

export function TutorsScreen({ navigation }) {
  const [kind, setKind] = useState('strategy');
  const { directory, selectSlot, sheetProps } = useSlotSelection(kind);
  const header = (
    <>
      <NextBookingCard />
      <SectionTitle
        title="Book a session"
        actionLabel="My sessions"
        onAction={() => navigation.navigate('Sessions')}
      />
      <KindPicker kind={kind} onChange={setKind} />
    </>
  );
  return (
    <TabScreen scroll={false}>
      <TutorList header={header} kind={kind} directory={directory} selectSlot={selectSlot} />
      {sheetProps && <BookingSheet {...sheetProps} />}
    </TabScreen>
  );
}
