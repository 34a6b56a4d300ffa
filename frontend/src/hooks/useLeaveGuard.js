import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAction } from './useAction.js';

/** Closes a form's screen once it `isSaved`. Leaving while it `isDirty` sets `isLeaving` instead. */
export function useLeaveGuard({ isDirty, isSaved }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Going back must wait for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const keepEditing = () => setBlockedAction(null);
  const discard = useAction(() => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  });

  return { isLeaving: blockedAction !== null, discard, keepEditing };
}
