import { GRADING_TARGET_MS } from '@ascentile/rules/essays';
import { HOUR_MS } from '@ascentile/rules/time';
import { useState } from 'react';
import { Button, ConfirmSheet, IconButton, Row } from '../../../components/ui/index.js';

const CONFIRMATIONS = {
  submit: {
    title: 'Submit this essay?',
    message: `You cannot change it afterwards. Tutors aim to return essays within ${GRADING_TARGET_MS / HOUR_MS} hours.`,
    confirmLabel: 'Send for grading',
  },
  discard: {
    title: 'Delete this draft?',
    message: 'What you have written will be lost.',
    confirmLabel: 'Delete it',
    destructive: true,
  },
};

/** Submit and Delete, each behind a confirmation. `form` comes from useEssayForm. */
export function EssayActions({ form }) {
  const [pendingAction, setPendingAction] = useState(null);

  function confirm() {
    setPendingAction(null);
    if (pendingAction === 'submit') form.submit.run();
    else form.discard();
  }

  return (
    <Row>
      <IconButton
        icon="trash-outline"
        label="Delete draft"
        color="muted"
        disabled={form.body === '' || form.submit.isBusy}
        onPress={() => setPendingAction('discard')}
      />
      <Button
        label="Submit"
        fill
        busy={form.submit.isBusy}
        onPress={() => form.validate() && setPendingAction('submit')}
      />
      {pendingAction && (
        <ConfirmSheet
          {...CONFIRMATIONS[pendingAction]}
          cancelLabel="Keep writing"
          action={{ run: confirm }}
          onClose={() => setPendingAction(null)}
        />
      )}
    </Row>
  );
}
