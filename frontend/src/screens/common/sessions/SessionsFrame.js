import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/forms/SegmentedControl.js';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { QueryView } from '../../../components/ui/index.js';
import { useAgenda, useAgendaTime } from '../../../hooks/useAgenda.js';
import { SPACE } from '../../../styles/tokens.js';
import { ConnectionBanner } from '../ConnectionBanner.js';
import { StackScreen } from '../StackScreen.js';
import { PastSessions } from './PastSessions.js';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

/** A user's sessions. Each role supplies `UpcomingSessions`, which takes `bookings` and `now`. */
export function SessionsFrame({ title, UpcomingSessions }) {
  const query = useAgenda();
  const now = useAgendaTime();
  const [period, setPeriod] = useState('upcoming');
  return (
    <StackScreen title={title} subheader={<ConnectionBanner />} scroll={false}>
      <View style={styles.periods}>
        <SegmentedControl label="Sessions" options={PERIODS} value={period} onChange={setPeriod} />
      </View>
      <QueryView query={query}>
        {(agenda) =>
          period === 'upcoming' ? (
            <UpcomingSessions bookings={agenda.bookings} now={now} />
          ) : (
            <PastSessions agenda={agenda} now={now} onShowUpcoming={() => setPeriod('upcoming')} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  periods: { ...CONTENT_STYLE, flexGrow: 0, paddingBottom: SPACE.sm },
});
