import { useStore } from 'zustand';
import { Screen } from '../../../components/navigation/Screen.js';
import { ErrorState, LoadingState } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { SignOutButton } from '../../common/SignOutButton.js';

/** Shown once on each phone, while it pulls the learner's history. */
export function RestoreScreen() {
  const { queue } = useAccount();
  const error = useStore(queue.store, (state) => state.error);
  const retry = useAction(queue.catchUp);
  return (
    <Screen footer={error && <SignOutButton variant="quiet" />}>
      {error ? (
        <ErrorState error={error} onRetry={retry.run} busy={retry.isBusy} />
      ) : (
        <LoadingState message="Setting up your course on this phone…" />
      )}
    </Screen>
  );
}
