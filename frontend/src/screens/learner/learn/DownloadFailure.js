import { Notice } from '../../../components/ui/index.js';
import { describeError } from '../../../utils/errors.js';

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
  const { title, message, ...look } = describeError(error);
  return (
    <Notice
      role="alert"
      aria-live="polite"
      title="Not downloaded"
      message={`${title}. ${message}`}
      {...look}
    />
  );
}
