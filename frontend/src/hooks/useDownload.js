import { useStore } from 'zustand';
import { useAccount } from './useAccount.js';

/**
 * Returns the `status` of a curriculum topic's download: 'downloading' (with `share`), 'saved',
 * 'failed' (with `error`), 'missing' or 'none'.
 */
export function useDownload(topic) {
  const transfer = useStore(useAccount().downloads.store, (transfers) => transfers[topic.id]);
  if (topic.isDownloaded) return { status: 'saved' };
  return transfer ?? { status: 'none' };
}
