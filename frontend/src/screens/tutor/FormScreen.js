import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, ConfirmSheet, ErrorNotice } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { SIZE } from '../../styles/tokens.js';
import { StackScreen } from '../common/StackScreen.js';

/** For a multiline field. Past this height it scrolls, which keeps the caret above the keyboard. */
export const LONG_TEXT_STYLE = { minHeight: 3 * SIZE.button, maxHeight: 4 * SIZE.button };

/** A form that closes once `onSave` resolves, and asks before unsaved changes are discarded. */
export function FormScreen({ title, saveLabel, isDirty, isValid, onSave, children }) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  const save = useAction(async () => {
    await onSave();
    setIsSaved(true);
  });
  const discard = useAction(() => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  });

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  // In an effect, so that usePreventRemove has seen `isSaved` first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={saveLabel}
        onPress={save.run}
        busy={save.isBusy}
        disabled={!isDirty || !isValid}
      />
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      {children}
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="They have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          action={discard}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </StackScreen>
  );
}
