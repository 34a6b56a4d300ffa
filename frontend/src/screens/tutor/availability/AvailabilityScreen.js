import { useState } from 'react';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import {
  Button,
  EmptyState,
  Notice,
  QueryView,
  SectionTitle,
} from '../../../components/ui/index.js';
import { useAvailability } from '../../../hooks/useAvailability.js';
import { formatCount } from '../../../utils/format.js';
import { TabScreen } from '../../common/TabScreen.js';
import { DaysOff } from './DaysOff.js';
import { RangeSheet } from './RangeSheet.js';
import { WeeklyHours } from './WeeklyHours.js';

function OutsideHoursNotice({ count }) {
  if (count === 0) return null;
  return (
    <Notice
      role="alert"
      message={`${formatCount(count, 'session is', 'sessions are')} still booked outside your hours.`}
    />
  );
}

export function AvailabilityScreen({ navigation }) {
  const query = useAvailability();
  // `{ range }` while the sheet is open. New hours have no `range`.
  const [editor, setEditor] = useState(null);
  const footer = query.data && (
    <>
      <OutsideHoursNotice count={query.data.outsideHoursCount} />
      <Button label="Add hours" icon="add" onPress={() => setEditor({})} />
    </>
  );
  return (
    <TabScreen footer={footer}>
      <QueryView query={query}>
        {(availability) => (
          <>
            {availability.weekly.length > 0 ? (
              <>
                <WeeklyHours availability={availability} onEdit={(range) => setEditor({ range })} />
                <DaysOff availability={availability} />
              </>
            ) : (
              <EmptyState
                icon="calendar-outline"
                title="No weekly hours yet"
                message="Add the hours you teach each week. Learners see them in their own time zone, four weeks ahead."
              />
            )}
            <SectionTitle title="About you" />
            <ListCard>
              <ListRow
                icon="person-outline"
                title="Your profile"
                subtitle="What learners see when they book"
                onPress={() => navigation.navigate('TutorProfile')}
              />
            </ListCard>
            {editor && (
              <RangeSheet
                availability={availability}
                range={editor.range}
                onClose={() => setEditor(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
