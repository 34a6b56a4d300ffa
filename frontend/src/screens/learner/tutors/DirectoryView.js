import { EmptyState, QueryView } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../hooks/useAccount.js';

/** Like QueryView, but hides cached slots while offline, since none of them could be booked. */
export function DirectoryView({ directory, children }) {
  if (useIsOnline()) return <QueryView query={directory}>{children}</QueryView>;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="notice"
      title="Needs a connection"
      message="Go online to see open times."
      actionLabel="Try again"
      onAction={directory.refetch}
      busy={directory.isFetching}
    />
  );
}
