import { describeError } from '../../utils/errors.js';
import { EmptyState } from './EmptyState.js';

/** Stands in for content that could not be loaded. */
export function ErrorState({ error, onRetry, busy }) {
  return (
    <EmptyState {...describeError(error)} actionLabel="Try again" onAction={onRetry} busy={busy} />
  );
}
