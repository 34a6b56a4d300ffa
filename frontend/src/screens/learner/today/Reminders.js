import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { SectionTitle } from '../../../components/ui/index.js';
import { useDiagnosticQuestionsLeft } from '../../../hooks/useToday.js';
import { describeDiagnostic } from '../onboarding/diagnosticText.js';

/** What the plan still needs from the learner. */
export function Reminders({ profile: { testDate }, date }) {
  const diagnosticQuestionsLeft = useDiagnosticQuestionsLeft();
  const navigation = useNavigation();
  const hasTestDatePassed = testDate !== null && testDate < date;
  if (!hasTestDatePassed && diagnosticQuestionsLeft === 0) return null;
  return (
    <>
      <SectionTitle title="Sharpen your plan" />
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
            {...describeDiagnostic(diagnosticQuestionsLeft)}
            onPress={() => navigation.navigate('Diagnostic')}
          />
        )}
      </ListCard>
    </>
  );
}
