import { useEffect, useRef } from 'react';
import { Toggle } from '../../../components/forms/Toggle.js';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Button, ConfirmSheet, ErrorNotice, Text } from '../../../components/ui/index.js';
import { useGoalEditor } from '../../../hooks/useGoalEditor.js';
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
  const { form, isLeaving, discard, keepEditing } = useGoalEditor();
  const scrollRef = useRef(null);

  // The name is the first field, so its error may be scrolled out of view.
  useEffect(() => {
    if (form.errors.displayName) scrollRef.current.scrollTo({ y: 0 });
  }, [form.errors.displayName]);

  const footer = (
    <>
      <ErrorNotice error={form.save.error} />
      <Button label="Save" onPress={form.save.run} busy={form.save.isBusy} />
    </>
  );

  return (
    <StackScreen title="Name and goal" footer={footer} scrollRef={scrollRef}>
      <GoalFields form={form} />
      <CurrentExamSwitch form={form} />
      <Text variant="small" color="muted">
        Today’s plan stays as it is. Changes apply from your next one.
      </Text>
      {isLeaving && (
        <ConfirmSheet
          title="Discard your changes?"
          message="Your name and goal will stay as they were."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          action={discard}
          onClose={keepEditing}
        />
      )}
    </StackScreen>
  );
}
