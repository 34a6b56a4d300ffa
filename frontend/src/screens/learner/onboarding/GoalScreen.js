import { useEffect, useRef } from 'react';
import { Header } from '../../../components/navigation/Header.js';
import { Screen } from '../../../components/navigation/Screen.js';
import { Button, ErrorNotice, Text } from '../../../components/ui/index.js';
import { useGoalForm } from '../../../hooks/useGoalForm.js';
import { SignOutButton } from '../../common/SignOutButton.js';
import { ExamFormatNotice } from './ExamFormatNotice.js';
import { GoalFields } from './GoalFields.js';

export function GoalScreen() {
  const form = useGoalForm();
  const scrollRef = useRef(null);

  // The name is the first field, so its error may be scrolled out of view.
  useEffect(() => {
    if (form.errors.displayName) scrollRef.current.scrollTo({ y: 0 });
  }, [form.errors.displayName]);

  const footer = (
    <>
      <ErrorNotice error={form.save.error} />
      <Button label="Continue" onPress={form.save.run} busy={form.save.isBusy} />
    </>
  );
  return (
    <Screen header={<Header title="Set your goal" />} footer={footer} scrollRef={scrollRef}>
      <Text color="muted">
        Your plan is sized to the time you have. You can change any of this later.
      </Text>
      <GoalFields form={form} />
      <ExamFormatNotice />
      <SignOutButton variant="quiet" />
    </Screen>
  );
}
