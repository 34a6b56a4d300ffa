import { useStore } from 'zustand';
import { OfflineBanner } from '../../components/navigation/OfflineBanner.js';
import { useAccount, useIsOnline } from '../../hooks/useAccount.js';

export function ConnectionBanner() {
  const unsentAnswerCount = useStore(useAccount().queue.store, (state) => state.unsentAnswerCount);
  return useIsOnline() ? null : <OfflineBanner unsentAnswerCount={unsentAnswerCount} />;
}
