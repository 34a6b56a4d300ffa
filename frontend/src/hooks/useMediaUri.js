import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from './useAccount.js';

/** Resolves a lesson image or video. Call `reportFailure` if `uri` does not load, to offer `retry`. */
export function useMediaUri(mediaId) {
  const { downloads } = useAccount();
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const { data, error, isPending } = useQuery({
    queryKey: ['media', mediaId, retryCount],
    queryFn: () => downloads.resolveMediaUri(mediaId),
    // A refetch would give a new signed URL, which would restart the video.
    staleTime: 'static',
    gcTime: 0,
  });

  return {
    uri: hasFailed ? null : data,
    error,
    isPending,
    reportFailure: () => setHasFailed(true),
    retry() {
      setHasFailed(false);
      setRetryCount(retryCount + 1);
    },
  };
}
