import { MAX_PAUSE_MINUTES } from '@ascentile/rules/examClock';
import { ConfirmSheet } from '../../../../components/ui/index.js';
import { useAccount } from '../../../../hooks/useAccount.js';
import { useAction } from '../../../../hooks/useAction.js';

export function PauseSheet({ onClose }) {
  return (
    <ConfirmSheet
      title="Use your one pause?"
      message={`The clock stops for up to ${MAX_PAUSE_MINUTES} minutes. If you stay away longer, or leave the app after resuming, the test ends without a score.`}
      confirmLabel="Pause the test"
      cancelLabel="Keep going"
      action={useAction(useAccount().exams.liveTest.leaveTest)}
      onClose={onClose}
    />
  );
}

export function QuitSheet({ onClose }) {
  return (
    <ConfirmSheet
      title="End this test?"
      message="You will not get a score and cannot continue it later. You can still review the questions that you reached."
      confirmLabel="End without a score"
      cancelLabel="Keep going"
      destructive
      action={useAction(useAccount().exams.liveTest.quitTest)}
      onClose={onClose}
    />
  );
}
