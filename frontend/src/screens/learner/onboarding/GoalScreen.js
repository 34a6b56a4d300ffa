import { Header } from '../../../components/navigation/Header.js';
import { Screen } from '../../../components/navigation/Screen.js';
import { Text } from '../../../components/ui/index.js';
import { useGoalForm } from '../../../hooks/useGoalForm.js';
import { ActionButton } from '../../common/ActionButton.js';
import { SignOutButton } from '../../common/SignOutButton.js';
import { ExamFormatNotice } from './ExamFormatNotice.js';
import { GoalFields } from './GoalFields.js';

export function GoalScreen() {
  const { scrollRef, ...form } = useGoalForm();
  return (
    <Screen
      header={<Header title="Set your goal" />}
      footer={<ActionButton label="Continue" action={form.save} />}
      scrollRef={scrollRef}
    >
      <Text color="muted">
        Your plan is sized to the time you have. You can change any of this later.
      </Text>
      <GoalFields form={form} />
      <ExamFormatNotice />
      <SignOutButton variant="quiet" />
    </Screen>
  );
}
