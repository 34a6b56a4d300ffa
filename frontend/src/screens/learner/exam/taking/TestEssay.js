import { findEssayError } from '@ascentile/rules/essays';
import { findEssayDraftError } from '@ascentile/rules/examEssay';
import { useState } from 'react';
import { EssayEditor } from '../../../../components/forms/EssayEditor.js';
import { Button, ConfirmSheet, Notice } from '../../../../components/ui/index.js';
import { useAccount } from '../../../../hooks/useAccount.js';
import { useAction } from '../../../../hooks/useAction.js';
import { TestFrame } from './TestFrame.js';

function FinishSheet({ body, onClose }) {
  const { liveTest } = useAccount().exams;
  const lengthError = findEssayError(body);
  return (
    <ConfirmSheet
      title="Finish the essay?"
      message="You cannot come back to it, and unused time does not carry over."
      confirmLabel="Finish and go on"
      cancelLabel="Keep writing"
      action={useAction(() => liveTest.finishEssay(body))}
      onClose={onClose}
    >
      {lengthError && <Notice title="It will not be graded as it is" message={lengthError} />}
    </ConfirmSheet>
  );
}

export function TestEssay({ test }) {
  const { liveTest } = useAccount().exams;
  const [body, setBody] = useState(liveTest.store.getState().essayBody ?? test.essayDraft.body);
  const [isFinishing, setIsFinishing] = useState(false);

  function changeBody(text) {
    setBody(text);
    if (!findEssayDraftError(text)) liveTest.editEssay(text);
  }

  return (
    <TestFrame
      test={test}
      title="Essay"
      plain
      scroll={false}
      footer={<Button label="Finish the essay" onPress={() => setIsFinishing(true)} />}
    >
      <EssayEditor
        prompt={test.essayDraft.prompt}
        body={body}
        onChangeBody={changeBody}
        error={findEssayDraftError(body)}
      />
      {isFinishing && <FinishSheet body={body} onClose={() => setIsFinishing(false)} />}
    </TestFrame>
  );
}
