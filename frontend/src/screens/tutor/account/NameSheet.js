import { findNameError } from '@ascentile/rules/accounts';
import { normalizeLine } from '@ascentile/rules/text';
import { useState } from 'react';
import { TextField } from '../../../components/forms/TextField.js';
import { Button, ErrorNotice, Sheet } from '../../../components/ui/index.js';
import { useAccount, useIdentity } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';

export function NameSheet({ onClose }) {
  const { identity } = useAccount();
  const [text, setText] = useState(useIdentity().user.displayName);
  const displayName = normalizeLine(text);
  const nameError = findNameError(displayName);
  const save = useAction(async () => {
    await identity.updateUser({ displayName });
    onClose();
  });

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button label="Save" disabled={nameError !== null} busy={save.isBusy} onPress={save.run} />
    </>
  );

  return (
    <Sheet title="Edit your name" onClose={onClose} footer={footer}>
      <TextField
        label="Your name"
        hint="Learners see this name."
        value={text}
        error={nameError}
        onChangeText={setText}
        autoComplete="name"
        autoCapitalize="words"
      />
    </Sheet>
  );
}
