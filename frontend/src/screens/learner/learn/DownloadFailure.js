import { isOfflineError, RequestError } from '../../../api/client.js';
import { Notice } from '../../../components/ui/index.js';
import { describeError } from '../../../utils/errors.js';

// The message stays until the next try, so it must still be true once the connection is back.
function describeFailure(error) {
  if (isOfflineError(error)) return 'There was no connection. Switch it on to try again.';
  if (error instanceof RequestError) return describeError(error).message;
  return 'The download was interrupted. Check your signal and free space, and try again.';
}

/** Says why a download toggle went off by itself. Renders nothing otherwise. */
export function DownloadFailure({ download: { status, error } }) {
  if (status === 'missing') {
    return (
      <Notice
        title="No longer downloaded"
        message="A file is missing from this phone. Download the topic again."
      />
    );
  }
  if (status !== 'failed') return null;
  return (
    <Notice
      role="alert"
      aria-live="polite"
      tone="wrong"
      icon="alert-circle-outline"
      title="Not downloaded"
      message={describeFailure(error)}
    />
  );
}
