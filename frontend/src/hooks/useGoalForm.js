import { findNameError } from '@ascentile/rules/accounts';
import { findGoalErrors } from '@ascentile/rules/goal';
import { normalizeLine } from '@ascentile/rules/text';
import { getLocalDateKey } from '@ascentile/rules/time';
import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useAccount, useIdentity } from './useAccount.js';
import { useAction } from './useAction.js';

/** Holds the name and goal while they are edited. `scrollRef` is for the Screen that shows them. */
export function useGoalForm() {
  const { identity, clock, queue } = useAccount();
  const { user, profile } = useIdentity();
  const today = getLocalDateKey(clock.now());
  const [errors, setErrors] = useState({});
  const [values, setValues] = useState({
    displayName: user.displayName,
    targetScore: profile.targetScore ?? 650,
    testDate: profile.testDate > today ? profile.testDate : null,
    daysPerWeek: profile.daysPerWeek ?? 5,
    minutesPerDay: profile.minutesPerDay ?? 45,
    currentExamOnly: profile.currentExamOnly,
  });
  const [initialValues] = useState(values);
  const [isSaved, setIsSaved] = useState(false);
  const scrollRef = useRef(null);

  function setValue(field, value) {
    setValues((current) => ({ ...current, [field]: value }));
    setErrors((current) => ({ ...current, [field]: null }));
  }

  const save = useAction(async () => {
    const { displayName: typedName, ...goal } = values;
    const displayName = normalizeLine(typedName);
    const foundErrors = { ...findGoalErrors(goal, today), displayName: findNameError(displayName) };
    setErrors(foundErrors);
    // The name is the first field, so its error may be scrolled out of view.
    if (foundErrors.displayName) scrollRef.current.scrollTo({ y: 0 });
    if (Object.values(foundErrors).some(Boolean)) return;
    await identity.updateUser({ displayName });
    await identity.updateGoal(goal);
    // The new goal may need other topics on the phone.
    queue.catchUp();
    setIsSaved(true);
  });

  const isDirty = !shallow(values, initialValues);
  return { values, errors, today, setValue, save, isDirty, isSaved, scrollRef };
}
