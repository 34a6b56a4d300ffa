import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { SIZE } from '../../styles/tokens.js';
import { ActionButton } from '../common/ActionButton.js';
import { LeaveGuard } from '../common/LeaveGuard.js';
import { StackScreen } from '../common/StackScreen.js';

/** For a multiline field. Past this height it scrolls, which keeps the caret above the keyboard. */
export const LONG_TEXT_STYLE = { minHeight: 3 * SIZE.button, maxHeight: 4 * SIZE.button };

/** A form that closes once `onSave` resolves, and asks before unsaved changes are discarded. */
export function FormScreen({ title, saveLabel, isDirty, isValid, onSave, children }) {
  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(async () => {
    await onSave();
    setIsSaved(true);
  });

  return (
    <StackScreen
      title={title}
      footer={<ActionButton label={saveLabel} action={save} disabled={!isDirty || !isValid} />}
    >
      {children}
      <LeaveGuard isDirty={isDirty} isSaved={isSaved} />
    </StackScreen>
  );
}
