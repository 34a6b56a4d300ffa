import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useAction } from './useAction.js';
import { useGoalForm } from './useGoalForm.js';

/** A goal `form` that closes its screen once saved. Leaving with changes sets `isLeaving` instead. */
export function useGoalEditor() {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const form = useGoalForm(() => setIsSaved(true));
  const [initialValues] = useState(form.values);

  usePreventRemove(!isSaved && !shallow(form.values, initialValues), ({ data }) =>
    setBlockedAction(data.action),
  );

  // Going back must wait for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const keepEditing = () => setBlockedAction(null);
  const discard = useAction(() => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  });

  return { form, isLeaving: blockedAction !== null, discard, keepEditing };
}
