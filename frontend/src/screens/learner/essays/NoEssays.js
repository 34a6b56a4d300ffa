import { EmptyState } from '../../../components/ui/index.js';
import { useStartEssay } from '../../../hooks/useEssays.js';

export function NoEssays() {
  const start = useStartEssay();
  return (
    <EmptyState
      icon="document-text-outline"
      tone="notice"
      title="No essays yet"
      message="Critique an argument in 30 minutes, and get a tutor’s score and tips."
      actionLabel="Write an essay"
      onAction={start.run}
    />
  );
}
