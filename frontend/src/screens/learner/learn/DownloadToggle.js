import { useState } from 'react';
import { Toggle } from '../../../components/forms/Toggle.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useGatedAction } from '../../../hooks/useGatedAction.js';
import { RemoveDownloadsSheet } from './RemoveDownloadsSheet.js';

const ICONS = { saved: 'checkmark', downloading: 'stop' };

/** Starts, cancels or removes the `download` of `topic`, which comes from useDownload. */
export function DownloadToggle({ topic, download: { status } }) {
  const { downloads } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const start = useGatedAction('study', () => downloads.download(topic.id));

  function handleChange() {
    if (status === 'saved') setIsConfirming(true);
    else if (status === 'downloading') downloads.cancel(topic.id);
    else start.run();
  }

  return (
    <>
      <Toggle
        label={`Download ${topic.name}`}
        value={status === 'saved' || status === 'downloading'}
        icon={ICONS[status] ?? 'arrow-down'}
        aria-busy={status === 'downloading'}
        onChange={handleChange}
      />
      {isConfirming && (
        <RemoveDownloadsSheet topics={[topic]} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
