import { EmptyState } from '../../../components/ui/index.js';

export function NoOpenSlots({ kind, directory }) {
  return (
    <EmptyState
      icon="calendar-outline"
      title="No open times"
      message={`No ${kind} session is free in the next four weeks. Look again in a day or two.`}
      actionLabel="Check again"
      onAction={directory.refetch}
      busy={directory.isFetching}
    />
  );
}
