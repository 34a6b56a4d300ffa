import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { formatCount } from '../../../utils/format.js';

/** What the plan still needs from the learner. */
export function Reminders({ profile: { testDate }, date, diagnosticQuestionsLeft }) {
  const navigation = useNavigation();
  const hasTestDatePassed = testDate !== null && testDate < date;
  if (!hasTestDatePassed && diagnosticQuestionsLeft === 0) return null;
  return (
    <ListCard>
      {hasTestDatePassed && (
        <ListRow
          icon="calendar-outline"
          tone="notice"
          title="Set a new test date"
          subtitle="The one you gave has passed"
          onPress={() => navigation.navigate('EditGoal')}
        />
      )}
      {diagnosticQuestionsLeft > 0 && (
        <ListRow
          icon="compass-outline"
          tone="notice"
          title="Finish your diagnostic"
          subtitle={`${formatCount(diagnosticQuestionsLeft, 'question')} left · sharpens your plan`}
          onPress={() => navigation.navigate('Diagnostic')}
        />
      )}
    </ListCard>
  );
}
