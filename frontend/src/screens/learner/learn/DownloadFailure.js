import { RequestError } from '../../../api/client.js';
import { Notice } from '../../../components/ui/index.js';
import { describeError } from '../../../utils/errors.js';

const TRANSFER_FAILURE =
  'The download was interrupted. Check your signal and free space, and try again.';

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
  const message = error instanceof RequestError ? describeError(error).message : TRANSFER_FAILURE;
  return (
    <Notice
      role="alert"
      aria-live="polite"
      tone="wrong"
      icon="alert-circle-outline"
      title="Not downloaded"
      message={message}
    />
  );
}
