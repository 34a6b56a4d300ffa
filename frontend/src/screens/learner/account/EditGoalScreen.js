import { Toggle } from '../../../components/forms/Toggle.js';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Text } from '../../../components/ui/index.js';
import { useGoalForm } from '../../../hooks/useGoalForm.js';
import { ActionButton } from '../../common/ActionButton.js';
import { LeaveGuard } from '../../common/LeaveGuard.js';
import { StackScreen } from '../../common/StackScreen.js';
import { GoalFields } from '../onboarding/GoalFields.js';

function CurrentExamSwitch({ form: { values, setValue } }) {
  const label = 'Current exam only';
  return (
    <ListCard>
      <ListRow
        title={label}
        subtitle="It has no Sentence Correction or geometry. Leave them out of my plan and projection."
        trailing={
          <Toggle
            label={label}
            value={values.currentExamOnly}
            onChange={(value) => setValue('currentExamOnly', value)}
          />
        }
      />
    </ListCard>
  );
}

export function EditGoalScreen() {
  const { scrollRef, ...form } = useGoalForm();
  return (
    <StackScreen
      title="Name and goal"
      footer={<ActionButton label="Save" action={form.save} />}
      scrollRef={scrollRef}
    >
      <GoalFields form={form} />
      <CurrentExamSwitch form={form} />
      <Text variant="small" color="muted">
        Today’s plan stays as it is. Changes apply from your next one.
      </Text>
      <LeaveGuard isDirty={form.isDirty} isSaved={form.isSaved} />
    </StackScreen>
  );
}
